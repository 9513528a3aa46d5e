import type { ChannelId } from '@/src/services/notification-scheduler';
import {
    AndroidImportance,
    AndroidNotificationVisibility,
    getNotificationChannelAsync,
    setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

// Android fixes the importance and sound of a channel when it is first
// created. Changing them for existing installations requires a new channel id.
const IMPORTANCE_BY_CHANNEL: Record<ChannelId, AndroidImportance> = {
    early_reminders: AndroidImportance.LOW,
    reminders: AndroidImportance.HIGH,
    alerts: AndroidImportance.MAX,
};

const CHANNEL_IDS = Object.keys(IMPORTANCE_BY_CHANNEL) as ChannelId[];

export function isUrgentChannel(channelId: ChannelId): boolean {
    return IMPORTANCE_BY_CHANNEL[channelId] >= AndroidImportance.HIGH;
}

/** Creates the Android channels, or renames them if they exist. */
export async function createChannels(
    channelNames: Record<ChannelId, string>,
): Promise<void> {
    if (Platform.OS !== 'android') {
        return;
    }
    for (const channelId of CHANNEL_IDS) {
        await setNotificationChannelAsync(channelId, {
            name: channelNames[channelId],
            importance: IMPORTANCE_BY_CHANNEL[channelId],
            enableVibrate: isUrgentChannel(channelId),
            lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
        });
    }
}

/** Android users can block one channel while the permission stays granted. */
export async function hasBlockedUrgentChannel(): Promise<boolean> {
    if (Platform.OS !== 'android') {
        return false;
    }
    const channels = await Promise.all(
        CHANNEL_IDS.filter(isUrgentChannel).map((channelId) =>
            getNotificationChannelAsync(channelId),
        ),
    );
    return channels.some(
        (channel) => channel?.importance === AndroidImportance.NONE,
    );
}
