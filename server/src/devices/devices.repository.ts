import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database.js';
import {
    bindParameter,
    definePreparedQuery,
} from '../database/prepared-query.js';
import { createRowLoader } from '../database/row-loader.js';
import {
    type Device,
    devices,
    type User,
    users,
} from '../database/schema/index.js';

type SessionDevice = Pick<Device, 'id' | 'userId' | 'lastSeenAt'>;
type PushTarget = Pick<Device, 'id' | 'pushToken' | 'platform'> & {
    user: User;
};

const getSessionQuery = definePreparedQuery((db) =>
    db
        .select({
            id: devices.id,
            userId: devices.userId,
            lastSeenAt: devices.lastSeenAt,
        })
        .from(devices)
        .where(eq(devices.sessionTokenHash, bindParameter('hash')))
        .prepare('find_device_by_session'),
);

const getPushTargetQuery = definePreparedQuery((db) =>
    db
        .select({
            id: devices.id,
            pushToken: devices.pushToken,
            platform: devices.platform,
            user: users,
        })
        .from(devices)
        .innerJoin(users, eq(users.id, devices.userId))
        .where(sql`${devices.id} = any(${bindParameter('ids')})`)
        .prepare('find_push_targets'),
);

@Injectable()
export class DevicesRepository {
    private readonly pushTargetLoader = createRowLoader<PushTarget>(
        (ids) => getPushTargetQuery(this.db).execute({ ids }),
        (target) => target.id,
    );

    constructor(private readonly db: Database) {}

    async insert(
        tx: Transaction,
        row: typeof devices.$inferInsert,
    ): Promise<Device> {
        const [device] = await tx.insert(devices).values(row).returning();
        return device;
    }

    async findBySessionTokenHash(
        hash: string,
    ): Promise<SessionDevice | undefined> {
        const rows = await getSessionQuery(this.db).execute({ hash });
        return rows.at(0);
    }

    findWithPushToken(tx: Transaction, userIds: string[]): Promise<Device[]> {
        return tx
            .select()
            .from(devices)
            .where(
                and(
                    inArray(devices.userId, userIds),
                    isNotNull(devices.pushToken),
                ),
            );
    }

    findPushTarget(id: string): Promise<PushTarget | undefined> {
        return this.pushTargetLoader.load(id);
    }

    async setLastSeenAt(id: string, lastSeenAt: Date): Promise<void> {
        await this.db
            .update(devices)
            .set({ lastSeenAt })
            .where(eq(devices.id, id));
    }

    /** Takes `pushToken` from its device, and reserves it until `tx` ends. */
    async releasePushToken(tx: Transaction, pushToken: string): Promise<void> {
        await tx.execute(
            sql`select pg_advisory_xact_lock(hashtextextended(${pushToken}, 0))`,
        );
        await tx
            .update(devices)
            .set({ pushToken: null })
            .where(eq(devices.pushToken, pushToken));
    }

    /** Returns false when the user has no such device. */
    async setPushToken(
        tx: Transaction,
        userId: string,
        id: string,
        pushToken: string | null,
    ): Promise<boolean> {
        const { rowCount } = await tx
            .update(devices)
            .set({ pushToken })
            .where(and(eq(devices.id, id), eq(devices.userId, userId)));
        return rowCount === 1;
    }

    /** Returns false when the user has no such device. */
    async delete(userId: string, id: string): Promise<boolean> {
        const { rowCount } = await this.db
            .delete(devices)
            .where(and(eq(devices.id, id), eq(devices.userId, userId)));
        return rowCount === 1;
    }
}
