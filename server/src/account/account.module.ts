import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { CheckInsModule } from '../check-ins/check-ins.module.js';
import { MembershipsRepositoryModule } from '../groups/memberships-repository.module.js';
import { RelativesRepositoryModule } from '../relatives/relatives-repository.module.js';
import { UsersModule } from '../users/users.module.js';
import { AccountController } from './account.controller.js';
import { AccountService } from './account.service.js';

@Module({
    imports: [
        AuthModule,
        CheckInsModule,
        MembershipsRepositoryModule,
        RelativesRepositoryModule,
        UsersModule,
    ],
    controllers: [AccountController],
    providers: [AccountService],
})
export class AccountModule {}
