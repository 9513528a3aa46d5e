import { Injectable } from '@nestjs/common';
import { AppleTokenClient } from '../auth/apple-token.client.js';
import type { Session } from '../auth/session.js';
import { CheckInsService } from '../check-ins/check-ins.service.js';
import type { Transaction } from '../database/database.js';
import type { User } from '../database/schema/index.js';
import { ApiException } from '../errors/api.exception.js';
import { MembershipsRepository } from '../groups/memberships.repository.js';
import { RelativesRepository } from '../relatives/relatives.repository.js';
import type { UserDto } from '../users/user.dto.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import type { UpdateUserDto } from './account.dto.js';

@Injectable()
export class AccountService {
    constructor(
        private readonly usersRepository: UsersRepository,
        private readonly membershipsRepository: MembershipsRepository,
        private readonly relativesRepository: RelativesRepository,
        private readonly usersService: UsersService,
        private readonly checkInsService: CheckInsService,
        private readonly appleTokenClient: AppleTokenClient,
    ) {}

    async updateAccount(
        { userId, deviceId }: Session,
        dto: UpdateUserDto,
    ): Promise<UserDto> {
        await this.usersService.runWithLock(userId, async (tx, user) => {
            const fields = {
                name: dto.name ?? user.name,
                phone: dto.phone ?? user.phone,
                cycleHours: dto.cycleHours ?? user.cycleHours,
                theme: dto.theme ?? user.theme,
                locale: dto.locale ?? user.locale,
            };
            const updatedUser = { ...user, ...fields };
            await this.assertValidProfile(tx, updatedUser);
            await this.usersRepository.update(tx, userId, fields);

            if (dto.name && dto.name !== user.name) {
                await this.membershipsRepository.setOwnerName(
                    tx,
                    userId,
                    dto.name,
                );
            }
            if (fields.cycleHours !== user.cycleHours) {
                await this.checkInsService.recordCheckIn(tx, updatedUser, {
                    deviceId,
                    source: 'settings',
                });
            }
        });
        return this.usersService.getUser(userId);
    }

    async deleteAccount(userId: string): Promise<void> {
        const encryptedAppleToken = await this.usersService.runWithLock(
            userId,
            async (tx, user) => {
                await this.usersRepository.delete(tx, userId);
                return user.encryptedAppleToken;
            },
        );
        if (encryptedAppleToken) {
            await this.appleTokenClient.revokeToken(encryptedAppleToken);
        }
    }

    private async assertValidProfile(
        tx: Transaction,
        { id, name, phone }: User,
    ): Promise<void> {
        if ((name === null) !== (phone === null)) {
            throw new ApiException(
                'VALIDATION_FAILED',
                'name and phone must first be set together',
                {
                    field: name === null ? 'name' : 'phone',
                },
            );
        }
        const relatives = await this.relativesRepository.findByUserId(tx, id);
        if (relatives.some((relative) => relative.phone === phone)) {
            throw new ApiException(
                'OWN_PHONE',
                "phone must differ from every relative's number",
                { field: 'phone' },
            );
        }
    }
}
