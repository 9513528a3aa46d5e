/** Runs an entry point. A failure prints its message and exits with code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
    try {
        await command();
    } catch (error) {
        const isSelfExplanatory =
            error instanceof Error && error.message && !error.cause;
        console.error(isSelfExplanatory ? error.message : error);
        process.exit(1);
    }
}
