import { Injectable } from '@nestjs/common';
import { Settings } from '../config/settings.js';
import type { Transaction } from '../database/database.js';
import type { DeviceNotification } from '../deadlines/notification.js';
import { DevicesRepository } from '../devices/devices.repository.js';
import { JobQueue } from '../jobs/job-queue.js';

interface PushRequest {
    userId: string;
    cycleStartedAt: Date;
    notification: DeviceNotification;
}

@Injectable()
export class PushService {
    constructor(
        private readonly settings: Settings,
        private readonly jobQueue: JobQueue,
        private readonly devicesRepository: DevicesRepository,
    ) {}

    /** Enqueues a job for each of the users' devices that has a push token. */
    async enqueuePushes(
        tx: Transaction,
        requests: PushRequest[],
    ): Promise<void> {
        if (!this.settings.PUSH_GATEWAY_URL) {
            return;
        }
        const devices = await this.devicesRepository.findWithPushToken(
            tx,
            requests.map((request) => request.userId),
        );
        const jobs = requests.flatMap(
            ({ userId, cycleStartedAt, notification }) =>
                devices
                    .filter((device) => device.userId === userId)
                    .map((device) => ({
                        data: {
                            deviceId: device.id,
                            notificationId: notification.id,
                            kind: notification.kind,
                            cycleStartedAtMs: cycleStartedAt.getTime(),
                        },
                    })),
        );
        await this.jobQueue.enqueueJobs(tx, 'push', jobs);
    }
}
