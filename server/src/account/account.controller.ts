import {
    Body,
    Controller,
    Delete,
    Get,
    HttpCode,
    HttpStatus,
    Patch,
} from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import {
    CurrentSession,
    CurrentUserId,
    type Session,
} from '../auth/session.js';
import { UserDto } from '../users/user.dto.js';
import { UsersService } from '../users/users.service.js';
import { UpdateUserDto } from './account.dto.js';
import { AccountService } from './account.service.js';

@Controller('me')
export class AccountController {
    constructor(
        private readonly accountService: AccountService,
        private readonly usersService: UsersService,
    ) {}

    @Get()
    @ApiOkResponse({ type: UserDto })
    getMe(@CurrentUserId() userId: string): Promise<UserDto> {
        return this.usersService.getUser(userId);
    }

    @Patch()
    @ApiOkResponse({ type: UserDto })
    updateMe(
        @CurrentSession() session: Session,
        @Body() dto: UpdateUserDto,
    ): Promise<UserDto> {
        return this.accountService.updateAccount(session, dto);
    }

    @Delete()
    @HttpCode(HttpStatus.NO_CONTENT)
    @ApiNoContentResponse()
    deleteMe(@CurrentUserId() userId: string): Promise<void> {
        return this.accountService.deleteAccount(userId);
    }
}
