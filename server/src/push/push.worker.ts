import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { request } from 'undici';
import { SECOND_MS } from '../common/time.js';
import { Settings } from '../config/settings.js';
import type { User, UserStatus } from '../database/schema/index.js';
import type { NotificationKind } from '../deadlines/notification.js';
import { hasCycle, type WithCycle } from '../deadlines/timer-state.js';
import { DevicesRepository } from '../devices/devices.repository.js';
import { JobQueue } from '../jobs/job-queue.js';
import type { JobPayloads } from '../jobs/queues.js';
import { buildPushPayload, type PushPayload } from './push-payload.js';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

const STATUS_BY_KIND: Record<NotificationKind, UserStatus> = {
    resumed: 'ok',
    reminder_24h: 'reminding',
    reminder_6h: 'reminding',
    reminder_1h: 'reminding',
    overdue: 'overdue',
    alerted: 'alerted',
    no_relatives: 'alerted',
};

/** False once the user has checked in or has reached a later status. */
function isCurrent(
    user: User,
    job: JobPayloads['push'],
): user is WithCycle<User> {
    return (
        hasCycle(user) &&
        user.cycleStartedAt.getTime() === job.cycleStartedAtMs &&
        user.status === STATUS_BY_KIND[job.kind]
    );
}

@Injectable()
export class PushWorker implements OnApplicationBootstrap {
    constructor(
        private readonly settings: Settings,
        private readonly jobQueue: JobQueue,
        private readonly devicesRepository: DevicesRepository,
    ) {}

    async onApplicationBootstrap(): Promise<void> {
        const gatewayUrl = this.settings.PUSH_GATEWAY_URL;
        if (gatewayUrl) {
            await this.jobQueue.startWorkers(
                'push',
                { batchSize: 10, localConcurrency: 3 },
                (job) => this.deliverPush(gatewayUrl, job),
            );
        }
    }

    private async deliverPush(
        gatewayUrl: string,
        job: JobPayloads['push'],
    ): Promise<void> {
        const target = await this.devicesRepository.findPushTarget(
            job.deviceId,
        );
        if (!target?.pushToken || !isCurrent(target.user, job)) {
            return;
        }
        const { pushToken, platform } = target;
        const { notificationId, kind } = job;
        await this.postPayload(
            gatewayUrl,
            buildPushPayload(
                { pushToken, platform, notificationId, kind },
                target.user,
            ),
        );
    }

    private async postPayload(
        gatewayUrl: string,
        payload: PushPayload,
    ): Promise<void> {
        const token = this.settings.PUSH_GATEWAY_TOKEN;
        // `fetch` costs several times the CPU, which delays the texts of a burst.
        const { statusCode, body } = await request(gatewayUrl, {
            method: 'POST',
            headers: {
                'content-type': 'application/json',
                ...(token && { authorization: `Bearer ${token}` }),
            },
            body: JSON.stringify(payload),
            signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
        });
        await body.dump();
        if (statusCode >= 300) {
            throw new Error(
                `The push gateway responded with status ${statusCode}`,
            );
        }
    }
}
