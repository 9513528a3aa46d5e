import {
    Body,
    Controller,
    Delete,
    HttpCode,
    HttpStatus,
    Param,
    ParseUUIDPipe,
    Patch,
} from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/session.js';
import { UpdateDeviceDto } from './device.dto.js';
import { DevicesService } from './devices.service.js';

@Controller('devices')
export class DevicesController {
    constructor(private readonly devicesService: DevicesService) {}

    @Patch(':id')
    @HttpCode(HttpStatus.NO_CONTENT)
    @ApiNoContentResponse()
    updateDevice(
        @CurrentUserId() userId: string,
        @Param('id', ParseUUIDPipe) id: string,
        @Body() dto: UpdateDeviceDto,
    ): Promise<void> {
        return this.devicesService.setPushToken(userId, id, dto.pushToken);
    }

    @Delete(':id')
    @HttpCode(HttpStatus.NO_CONTENT)
    @ApiNoContentResponse({ description: 'The device is signed out.' })
    deleteDevice(
        @CurrentUserId() userId: string,
        @Param('id', ParseUUIDPipe) id: string,
    ): Promise<void> {
        return this.devicesService.deleteDevice(userId, id);
    }
}
