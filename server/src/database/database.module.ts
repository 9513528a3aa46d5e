import {
    Global,
    Logger,
    Module,
    type OnApplicationShutdown,
} from '@nestjs/common';
import { Pool } from 'pg';
import { SECOND_MS } from '../common/time.js';
import { Settings } from '../config/settings.js';
import { createDatabaseClient, Database } from './database.js';
import { TransactionRunner } from './transaction-runner.js';

function createPool(settings: Settings): Pool {
    const logger = new Logger('Database');
    const pool = new Pool({
        connectionString: settings.DATABASE_URL,
        max: settings.DATABASE_POOL_SIZE,
        connectionTimeoutMillis: 10 * SECOND_MS,
        query_timeout: 30 * SECOND_MS,
        // Releases the user row locks of an instance that has frozen.
        idle_in_transaction_session_timeout: 30 * SECOND_MS,
    });
    // An `error` event without a listener ends the process. A client emits it
    // whether idle or in use, and the pool repeats it for idle clients.
    pool.on('connect', (client) => {
        client.on('error', (error) =>
            logger.warn({ err: error }, 'Database connection lost'),
        );
    });
    pool.on('error', () => {});
    return pool;
}

@Global()
@Module({
    providers: [
        { provide: Pool, useFactory: createPool, inject: [Settings] },
        { provide: Database, useFactory: createDatabaseClient, inject: [Pool] },
        TransactionRunner,
    ],
    exports: [Database, TransactionRunner],
})
export class DatabaseModule implements OnApplicationShutdown {
    constructor(private readonly pool: Pool) {}

    async onApplicationShutdown(): Promise<void> {
        await this.pool.end();
    }
}
