import { Injectable } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import { DatabaseError, Pool, type PoolClient } from 'pg';
import { memoizeByObject } from '../common/memoize.js';
import { createDatabaseClient, type Transaction } from './database.js';

const DEADLOCK_ERROR_CODE = '40P01';

const getConnection = memoizeByObject(createDatabaseClient<PoolClient>);

function isDeadlock(error: unknown): boolean {
    return (
        error instanceof DrizzleQueryError &&
        error.cause instanceof DatabaseError &&
        error.cause.code === DEADLOCK_ERROR_CODE
    );
}

/**
 * Use this instead of `Database.transaction`, which never returns a connection
 * to the pool when BEGIN fails, so that dropped connections exhaust the pool.
 */
@Injectable()
export class TransactionRunner {
    constructor(private readonly pool: Pool) {}

    /**
     * Retries once after a deadlock, because cascading deletes lock rows in no
     * fixed order. `operation` must have no effect outside the database.
     */
    async runTransaction<T>(
        operation: (tx: Transaction) => Promise<T>,
        config?: PgTransactionConfig,
    ): Promise<T> {
        try {
            return await this.attemptTransaction(operation, config);
        } catch (error) {
            if (isDeadlock(error)) {
                return this.attemptTransaction(operation, config);
            }
            throw error;
        }
    }

    private async attemptTransaction<T>(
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
