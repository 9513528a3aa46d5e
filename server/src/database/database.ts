import { drizzle, NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';
import * as schema from './schema/index.js';

/** The injection token and type of the Drizzle client on the pool. */
export abstract class Database extends NodePgDatabase<typeof schema> {}

/** A Drizzle client on one connection, which has a transaction open. */
export type Transaction = Database & { $client: PoolClient };

export function createDatabaseClient<Client extends Pool | PoolClient>(
    client: Client,
): Database & { $client: Client } {
    return drizzle({ client, schema, casing: 'snake_case' }) as Database & {
        $client: Client;
    };
}
