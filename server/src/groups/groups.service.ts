import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { Transaction } from '../database/database.js';
import {
    ApiException,
    RecordNotFoundException,
} from '../errors/api.exception.js';
import { MAX_OWNED_GROUP_COUNT } from '../input-rules/limits.js';
import { requireProfile } from '../users/profile.js';
import { UsersService } from '../users/users.service.js';
import type { GroupDetailDto, GroupDto } from './group.dto.js';
import { buildGroupDto, buildMemberDtos } from './group.mapper.js';
import { GroupsRepository } from './groups.repository.js';
import { MembershipsRepository } from './memberships.repository.js';

@Injectable()
export class GroupsService {
    constructor(
        private readonly clock: Clock,
        private readonly groupsRepository: GroupsRepository,
        private readonly membershipsRepository: MembershipsRepository,
        private readonly usersService: UsersService,
    ) {}

    async listGroups(userId: string): Promise<GroupDto[]> {
        const joinedGroups = await this.groupsRepository.findJoined(userId);
        const countRows = await this.groupsRepository.countMembersByStatus(
            joinedGroups.map(({ group }) => group.id),
        );
        return joinedGroups.map((joinedGroup) =>
            buildGroupDto(joinedGroup, countRows),
        );
    }

    async getGroup(userId: string, id: string): Promise<GroupDetailDto> {
        const [joinedGroup] = await this.groupsRepository.findJoined(
            userId,
            id,
        );
        if (!joinedGroup) {
            throw new RecordNotFoundException('Group', id);
        }
        const countRows = await this.groupsRepository.countMembersByStatus([
            id,
        ]);
        const group: GroupDetailDto = buildGroupDto(joinedGroup, countRows);
        if (group.role === 'owner') {
            group.members = buildMemberDtos(
                await this.groupsRepository.findMembers(id),
            );
        }
        return group;
    }

    async createGroup(userId: string, name: string): Promise<GroupDetailDto> {
        const groupId = await this.usersService.runWithLock(
            userId,
            async (tx, user) => {
                const profile = requireProfile(user);
                const ownedGroupCount = await this.groupsRepository.countOwned(
                    tx,
                    userId,
                );
                if (ownedGroupCount >= MAX_OWNED_GROUP_COUNT) {
                    throw new ApiException(
                        'GROUP_LIMIT_REACHED',
                        `A user can own at most ${MAX_OWNED_GROUP_COUNT} groups`,
                    );
                }
                const now = this.clock.now();
                const group = await this.groupsRepository.insert(tx, {
                    name,
                    ownerId: userId,
                    createdAt: now,
                });
                await this.membershipsRepository.insert(tx, {
                    groupId: group.id,
                    userId,
                    displayName: profile.name,
                    role: 'owner',
                    joinedAt: now,
                });
                return group.id;
            },
        );
        return this.getGroup(userId, groupId);
    }

    async renameGroup(
        userId: string,
        id: string,
        name: string,
    ): Promise<GroupDetailDto> {
        await this.runAsOwner(userId, id, (tx) =>
            this.groupsRepository.rename(tx, id, name),
        );
        return this.getGroup(userId, id);
    }

    deleteGroup(userId: string, id: string): Promise<void> {
        return this.runAsOwner(userId, id, (tx) =>
            this.groupsRepository.delete(tx, id),
        );
    }

    /** Runs `operation` with the group locked, if the user owns the group. */
    runAsOwner<T>(
        userId: string,
        id: string,
        operation: (tx: Transaction) => Promise<T>,
    ): Promise<T> {
        // The user is locked before the group, in the order of account deletion.
        return this.usersService.runWithLock(userId, async (tx) => {
            const group = await this.groupsRepository.findAndLock(tx, id);
            if (group?.ownerId !== userId) {
                throw new RecordNotFoundException('Group', id);
            }
            return operation(tx);
        });
    }
}
