import { Injectable } from '@nestjs/common';
import { TransactionRunner } from '../database/transaction-runner.js';
import { RecordNotFoundException } from '../errors/api.exception.js';
import { DevicesRepository } from './devices.repository.js';

@Injectable()
export class DevicesService {
    constructor(
        private readonly transactionRunner: TransactionRunner,
        private readonly devicesRepository: DevicesRepository,
    ) {}

    /** A phone keeps its push token across accounts, so the token moves here. */
    async setPushToken(
        userId: string,
        id: string,
        pushToken: string | null,
    ): Promise<void> {
        await this.transactionRunner.runTransaction(async (tx) => {
            if (pushToken !== null) {
                await this.devicesRepository.releasePushToken(tx, pushToken);
            }
            if (
                !(await this.devicesRepository.setPushToken(
                    tx,
                    userId,
                    id,
                    pushToken,
                ))
            ) {
                throw new RecordNotFoundException('Device', id);
            }
        });
    }

    async deleteDevice(userId: string, id: string): Promise<void> {
        if (!(await this.devicesRepository.delete(userId, id))) {
            throw new RecordNotFoundException('Device', id);
        }
    }
}
