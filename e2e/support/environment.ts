// The ports and the database differ from those of `npm run dev`, so that both
// can run at once.
export const API_PORT = 3190;
export const APP_PORT = 8190;
export const DATABASE_NAME = 'munan_e2e';

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
export const TIME_ZONE = 'Asia/Seoul';

/** Returns the URL of the suite's database on the server of DATABASE_URL. */
export function buildDatabaseUrl(): string {
    const url = new URL(
        process.env.DATABASE_URL ||
            'postgres://postgres:postgres@localhost:5432',
    );
    url.pathname = DATABASE_NAME;
    return url.href;
}
