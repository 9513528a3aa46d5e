import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { Transaction } from '../database/database.js';
import { TransactionRunner } from '../database/transaction-runner.js';
import type { User } from '../database/schema/index.js';
import { ApiException } from '../errors/api.exception.js';
import type { UserDto } from './user.dto.js';
import { buildUserDto } from './user.mapper.js';
import { UsersRepository } from './users.repository.js';

/** Another device can delete the account after a request is authenticated. */
function requireUser<T extends User>(user: T | undefined): T {
    if (!user) {
        throw new ApiException('UNAUTHORIZED', 'The account has been deleted');
    }
    return user;
}

@Injectable()
export class UsersService {
    constructor(
        private readonly transactionRunner: TransactionRunner,
        private readonly clock: Clock,
        private readonly usersRepository: UsersRepository,
    ) {}

    async getUser(userId: string): Promise<UserDto> {
        const user = await this.usersRepository.findOverview(userId);
        return buildUserDto(requireUser(user), this.clock.now());
    }

    /**
     * Runs `operation` in a transaction that holds the user's row lock, which
     * serializes it with the user's other requests and with the scheduler.
     */
    runWithLock<T>(
        userId: string,
        operation: (tx: Transaction, user: User) => Promise<T>,
    ): Promise<T> {
        return this.transactionRunner.runTransaction(async (tx) => {
            const user = await this.usersRepository.findAndLock(tx, userId);
            return operation(tx, requireUser(user));
        });
    }
}
