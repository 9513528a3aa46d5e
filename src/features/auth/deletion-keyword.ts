const DELETION_KEYWORDS = ['delete', '삭제'];

export function isDeletionKeyword(input: string): boolean {
    return DELETION_KEYWORDS.includes(
        input.normalize('NFKC').trim().toLowerCase(),
    );
}
