import { type SQL, sql } from 'drizzle-orm';
import { memoizeByObject } from '../common/memoize.js';
import type { Database } from './database.js';

/**
 * Builds a query once per Drizzle client. For hot paths, where building the SQL
 * on each call costs more than running it.
 */
export function definePreparedQuery<Query>(
    prepareQuery: (db: Database) => Query,
): (db: Database) => Query {
    return memoizeByObject(prepareQuery);
}

/** A placeholder whose value reaches the driver without column conversion. */
export function bindParameter(name: string): SQL {
    return sql`${sql.placeholder(name)}`;
}
