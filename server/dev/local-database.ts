import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

export const LOCAL_DATABASE_URL =
    process.env.DATABASE_URL ||
    'postgres://postgres:postgres@localhost:5432/munan';

export function getDatabaseName(databaseUrl: string): string {
    return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of the database `name` on the local PostgreSQL server. */
export function buildDatabaseUrl(name: string): string {
    const url = new URL(LOCAL_DATABASE_URL);
    url.pathname = name;
    return url.href;
}

/** Runs one statement on a connection of its own. */
export async function runQuery<Row extends QueryResultRow>(
    databaseUrl: string,
    text: string,
    values: unknown[] = [],
): Promise<Row[]> {
    const client = new Client({
        connectionString: databaseUrl,
        connectionTimeoutMillis: 10_000,
    });
    await client.connect().catch((error: NodeJS.ErrnoException) => {
        throw new Error(
            `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
        );
    });
    try {
        return (await client.query<Row>(text, values)).rows;
    } finally {
        await client.end();
    }
}

export function runAdminQuery<Row extends QueryResultRow>(
    text: string,
    values?: unknown[],
): Promise<Row[]> {
    return runQuery(buildDatabaseUrl('postgres'), text, values);
}

export async function createDatabaseIfMissing(
    name: string,
    templateName = 'template0',
): Promise<void> {
    const rows = await runAdminQuery(
        'select from pg_database where datname = $1',
        [name],
    );
    if (rows.length === 0) {
        await runAdminQuery(
            `create database ${escapeIdentifier(name)} template ${escapeIdentifier(templateName)} encoding 'UTF8'`,
        );
    }
}

export async function dropDatabase(name: string): Promise<void> {
    await runAdminQuery(
        `drop database if exists ${escapeIdentifier(name)} with (force)`,
    );
}
