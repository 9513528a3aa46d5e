import { Injectable } from '@nestjs/common';
import { isAlphanumeric } from 'class-validator';
import { Clock } from '../common/clock.js';
import { addMilliseconds, DAY_MS } from '../common/time.js';
import type { Transaction } from '../database/database.js';
import { TransactionRunner } from '../database/transaction-runner.js';
import { ApiException } from '../errors/api.exception.js';
import { MAX_GROUP_MEMBER_COUNT } from '../input-rules/limits.js';
import { GroupsService } from './groups.service.js';
import { generateInviteCode } from './invite-code-generator.js';
import type { InviteDto, InvitePreviewDto } from './invite.dto.js';
import { type InviteDetails, InvitesRepository } from './invites.repository.js';
import { MembershipsRepository } from './memberships.repository.js';

const INVITE_LIFETIME_MS = 7 * DAY_MS;

@Injectable()
export class InvitesService {
    constructor(
        private readonly transactionRunner: TransactionRunner,
        private readonly clock: Clock,
        private readonly invitesRepository: InvitesRepository,
        private readonly membershipsRepository: MembershipsRepository,
        private readonly groupsService: GroupsService,
    ) {}

    createInvite(userId: string, groupId: string): Promise<InviteDto> {
        return this.groupsService.runAsOwner(userId, groupId, async (tx) => {
            const expiresAt = addMilliseconds(
                this.clock.now(),
                INVITE_LIFETIME_MS,
            );
            let code: string;
            let isUnique: boolean;
            do {
                code = generateInviteCode();
                isUnique = await this.invitesRepository.insertIfNew(tx, {
                    code,
                    groupId,
                    inviterId: userId,
                    expiresAt,
                });
            } while (!isUnique);
            return { code, expiresAt };
        });
    }

    async previewInvite(
        userId: string,
        code: string,
    ): Promise<InvitePreviewDto> {
        const { groupName, inviterName, memberCount } =
            await this.transactionRunner.runTransaction((tx) =>
                this.requireUsableInvite(tx, userId, code),
            );
        return { groupName, inviterName, memberCount };
    }

    /** Marks the invite as used, and returns the id of its group, now locked. */
    async redeemInvite(
        tx: Transaction,
        userId: string,
        code: string,
    ): Promise<string> {
        const { groupId } = await this.requireUsableInvite(tx, userId, code);
        await this.invitesRepository.markUsed(tx, code);
        return groupId;
    }

    private async requireUsableInvite(
        tx: Transaction,
        userId: string,
        code: string,
    ): Promise<InviteDetails & { memberCount: number }> {
        // PostgreSQL raises an error for a NUL byte in a parameter.
        const invite =
            isAlphanumeric(code) &&
            (await this.invitesRepository.findAndLock(tx, code));
        if (!invite) {
            throw new ApiException(
                'INVITE_NOT_FOUND',
                'code matches no invite',
            );
        }
        if (
            await this.membershipsRepository.hasMembership(
                tx,
                invite.groupId,
                userId,
            )
        ) {
            throw new ApiException(
                'ALREADY_MEMBER',
                'The user already belongs to the group',
            );
        }
        if (invite.isUsed) {
            throw new ApiException('INVITE_USED', 'The invite has been used');
        }
        if (invite.expiresAt <= this.clock.now()) {
            throw new ApiException(
                'INVITE_EXPIRED',
                `The invite expired at ${invite.expiresAt.toISOString()}`,
            );
        }
        const memberCount = await this.membershipsRepository.countMembers(
            tx,
            invite.groupId,
        );
        if (memberCount >= MAX_GROUP_MEMBER_COUNT) {
            throw new ApiException(
                'GROUP_FULL',
                `A group can have at most ${MAX_GROUP_MEMBER_COUNT} members`,
            );
        }
        return { ...invite, memberCount };
    }
}
