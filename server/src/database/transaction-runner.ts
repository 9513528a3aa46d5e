import { Injectable } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import { memoizeByObject } from '../common/memoize.js';
import { createDatabaseClient, type Transaction } from './database.js';

const getConnection = memoizeByObject(createDatabaseClient<PoolClient>);

/**
 * Use this instead of `Database.transaction`, which never returns a connection
 * to the pool when BEGIN fails, so that dropped connections exhaust the pool.
 */
@Injectable()
export class TransactionRunner {
    constructor(private readonly pool: Pool) {}

    async runTransaction<T>(
        operation: (tx: Transaction) => Promise<T>,
        config?: PgTransactionConfig,
    ): Promise<T> {
        const client = await this.pool.connect();
        const connection = getConnection(client);
        let shouldDestroyClient = false;
        try {
            return await connection.transaction(
                () => operation(connection),
                config,
            );
        } catch (error) {
            shouldDestroyClient = error instanceof DrizzleQueryError;
            throw error;
        } finally {
            client.release(shouldDestroyClient);
        }
    }
}
