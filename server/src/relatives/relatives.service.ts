import { Injectable } from '@nestjs/common';
import { EmergencyService } from '../alerts/emergency.service.js';
import { Clock } from '../common/clock.js';
import type { Transaction } from '../database/database.js';
import { TransactionRunner } from '../database/transaction-runner.js';
import type { Relative, User } from '../database/schema/index.js';
import {
    ApiException,
    RecordNotFoundException,
} from '../errors/api.exception.js';
import { MAX_RELATIVE_COUNT } from '../input-rules/limits.js';
import { SmsRepository } from '../sms/sms.repository.js';
import { SmsService } from '../sms/sms.service.js';
import { requireProfile } from '../users/profile.js';
import { UsersService } from '../users/users.service.js';
import { findIntroRestriction, type IntroRestriction } from './intro-limits.js';
import type {
    CreateRelativeDto,
    RelativeDto,
    UpdateRelativeDto,
} from './relative.dto.js';
import { buildRelativeDto } from './relative.mapper.js';
import { RelativesRepository } from './relatives.repository.js';

function assertPhoneAvailable(
    phone: string,
    user: User,
    relatives: Relative[],
): void {
    if (phone === user.phone) {
        throw new ApiException(
            'OWN_PHONE',
            "phone must differ from the user's own number",
            { field: 'phone' },
        );
    }
    if (relatives.some((relative) => relative.phone === phone)) {
        throw new ApiException(
            'DUPLICATE_PHONE',
            'phone already belongs to another relative',
            { field: 'phone' },
        );
    }
}

/** Writes hold the user's lock, so the limits hold under concurrent requests. */
@Injectable()
export class RelativesService {
    constructor(
        private readonly transactionRunner: TransactionRunner,
        private readonly clock: Clock,
        private readonly relativesRepository: RelativesRepository,
        private readonly smsRepository: SmsRepository,
        private readonly emergencyService: EmergencyService,
        private readonly smsService: SmsService,
        private readonly usersService: UsersService,
    ) {}

    listRelatives(userId: string): Promise<RelativeDto[]> {
        return this.transactionRunner.runTransaction(
            async (tx) => {
                const relatives = await this.relativesRepository.findByUserId(
                    tx,
                    userId,
                );
                const logs = await this.smsRepository.findByUserId(tx, userId);
                return relatives.map((relative) =>
                    buildRelativeDto(relative, logs, this.clock.now()),
                );
            },
            { isolationLevel: 'repeatable read', accessMode: 'read only' },
        );
    }

    createRelative(
        userId: string,
        { name, relation, phone }: CreateRelativeDto,
    ): Promise<RelativeDto> {
        return this.usersService.runWithLock(userId, async (tx, user) => {
            requireProfile(user);
            const relatives = await this.relativesRepository.findByUserId(
                tx,
                userId,
            );
            if (relatives.length >= MAX_RELATIVE_COUNT) {
                throw new ApiException(
                    'RELATIVE_LIMIT_REACHED',
                    `A user can have at most ${MAX_RELATIVE_COUNT} relatives`,
                );
            }
            assertPhoneAvailable(phone, user, relatives);

            const relative = await this.relativesRepository.insert(tx, {
                userId,
                name,
                relation,
                phone,
                createdAt: this.clock.now(),
            });
            await this.notifyNewNumber(tx, relative);
            return this.loadRelativeDto(tx, relative);
        });
    }

    updateRelative(
        userId: string,
        id: string,
        dto: UpdateRelativeDto,
    ): Promise<RelativeDto> {
        return this.usersService.runWithLock(userId, async (tx, user) => {
            const relative = await this.requireRelative(tx, userId, id);
            if (dto.phone && dto.phone !== relative.phone) {
                await this.changePhone(tx, user, relative, dto.phone);
            }
            const updatedRelative = await this.relativesRepository.update(
                tx,
                id,
                {
                    name: dto.name ?? relative.name,
                    relation: dto.relation ?? relative.relation,
                },
            );
            return this.loadRelativeDto(tx, updatedRelative);
        });
    }

    deleteRelative(userId: string, id: string): Promise<void> {
        return this.usersService.runWithLock(userId, async (tx) => {
            await this.requireRelative(tx, userId, id);
            await this.smsRepository.cancelByRelativeId(tx, id);
            await this.relativesRepository.delete(tx, id);
        });
    }

    resendIntro(userId: string, id: string): Promise<RelativeDto> {
        return this.usersService.runWithLock(userId, async (tx) => {
            const relative = await this.requireRelative(tx, userId, id);
            const restriction = await this.enqueueIntroIfAllowed(tx, relative);
            if (restriction) {
                const { code, retryAt } = restriction;
                throw new ApiException(
                    code,
                    `The intro cannot be sent before ${retryAt.toISOString()}`,
                    { retryAt },
                );
            }
            return this.loadRelativeDto(tx, relative);
        });
    }

    private async changePhone(
        tx: Transaction,
        user: User,
        { id, phoneVersion }: Relative,
        phone: string,
    ): Promise<void> {
        assertPhoneAvailable(
            phone,
            user,
            await this.relativesRepository.findByUserId(tx, user.id),
        );
        await this.smsRepository.cancelByRelativeId(tx, id);
        const relative = await this.relativesRepository.update(tx, id, {
            phone,
            phoneVersion: phoneVersion + 1,
            introSentAt: null,
        });
        await this.notifyNewNumber(tx, relative);
    }

    private async notifyNewNumber(
        tx: Transaction,
        relative: Relative,
    ): Promise<void> {
        await this.enqueueIntroIfAllowed(tx, relative);
        await this.emergencyService.forwardOpenEmergency(tx, relative);
    }

    /** Returns the restriction that prevented the intro, or null. */
    private async enqueueIntroIfAllowed(
        tx: Transaction,
        relative: Relative,
    ): Promise<IntroRestriction | null> {
        const now = this.clock.now();
        const logs = await this.smsRepository.findByUserId(tx, relative.userId);
        const restriction = findIntroRestriction(relative, logs, now);
        if (!restriction) {
            await this.smsService.enqueueSms(tx, [
                { relative, kind: 'intro', eventAt: now, alertId: null },
            ]);
        }
        return restriction;
    }

    private async requireRelative(
        tx: Transaction,
        userId: string,
        id: string,
    ): Promise<Relative> {
        const relative = await this.relativesRepository.findById(
            tx,
            userId,
            id,
        );
        if (!relative) {
            throw new RecordNotFoundException('Relative', id);
        }
        return relative;
    }

    private async loadRelativeDto(
        tx: Transaction,
        relative: Relative,
    ): Promise<RelativeDto> {
        const logs = await this.smsRepository.findByUserId(tx, relative.userId);
        return buildRelativeDto(relative, logs, this.clock.now());
    }
}
