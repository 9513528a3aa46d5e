import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.js';
import { GroupsController } from './groups.controller.js';
import { GroupsRepository } from './groups.repository.js';
import { GroupsService } from './groups.service.js';
import { InvitesController } from './invites.controller.js';
import { InvitesRepository } from './invites.repository.js';
import { InvitesService } from './invites.service.js';
import { MembershipsRepositoryModule } from './memberships-repository.module.js';
import { MembershipsController } from './memberships.controller.js';
import { MembershipsService } from './memberships.service.js';

@Module({
    imports: [MembershipsRepositoryModule, UsersModule],
    controllers: [GroupsController, InvitesController, MembershipsController],
    providers: [
        GroupsRepository,
        GroupsService,
        InvitesRepository,
        InvitesService,
        MembershipsService,
    ],
})
export class GroupsModule {}
