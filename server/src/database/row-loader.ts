import DataLoader from 'dataloader';

/** Combines the look-ups of one tick, such as a batch of jobs, into one query. */
export function createRowLoader<Row>(
    findRows: (ids: readonly string[]) => Promise<Row[]>,
    getId: (row: Row) => string,
): DataLoader<string, Row | undefined> {
    return new DataLoader(
        async (ids) => {
            const rows = await findRows(ids);
            return ids.map((id) => rows.find((row) => getId(row) === id));
        },
        { cache: false },
    );
}
