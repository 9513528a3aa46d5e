import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { Membership } from '../database/schema/index.js';
import {
    ApiException,
    RecordNotFoundException,
} from '../errors/api.exception.js';
import { requireProfile } from '../users/profile.js';
import { UsersService } from '../users/users.service.js';
import { InvitesService } from './invites.service.js';
import type { CreateMembershipDto, MembershipDto } from './membership.dto.js';
import { MembershipsRepository } from './memberships.repository.js';

function buildMembershipDto({
    id,
    groupId,
    displayName,
    role,
    joinedAt,
}: Membership): MembershipDto {
    return { id, groupId, displayName, role, joinedAt };
}

@Injectable()
export class MembershipsService {
    constructor(
        private readonly clock: Clock,
        private readonly membershipsRepository: MembershipsRepository,
        private readonly invitesService: InvitesService,
        private readonly usersService: UsersService,
    ) {}

    joinGroup(
        userId: string,
        { code, displayName }: CreateMembershipDto,
    ): Promise<MembershipDto> {
        return this.usersService.runWithLock(userId, async (tx, user) => {
            requireProfile(user);
            const groupId = await this.invitesService.redeemInvite(
                tx,
                userId,
                code,
            );
            const membership = await this.membershipsRepository.insert(tx, {
                groupId,
                userId,
                displayName,
                role: 'member',
                joinedAt: this.clock.now(),
            });
            return buildMembershipDto(membership);
        });
    }

    async setDisplayName(
        userId: string,
        id: string,
        displayName: string,
    ): Promise<MembershipDto> {
        const membership = await this.membershipsRepository.setDisplayName(
            userId,
            id,
            displayName,
        );
        if (!membership) {
            throw new RecordNotFoundException('Membership', id);
        }
        return buildMembershipDto(membership);
    }

    async deleteMembership(userId: string, id: string): Promise<void> {
        const membership = await this.membershipsRepository.findVisibleTo(
            userId,
            id,
        );
        if (!membership) {
            throw new RecordNotFoundException('Membership', id);
        }
        if (membership.role === 'owner') {
            throw new ApiException(
                'OWNER_CANNOT_LEAVE',
                'An owner cannot leave a group; delete the group instead',
            );
        }
        await this.membershipsRepository.delete(id);
    }
}
