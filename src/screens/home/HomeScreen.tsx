import { QueuedCheckInNotice } from '@/src/components/QueuedCheckInNotice';
import { StaleDataNotice } from '@/src/components/state/StaleDataNotice';
import { Screen } from '@/src/components/ui/Screen';
import { flushCheckInQueue } from '@/src/features/check-in/check-in-queue';
import { useCheckInProgress } from '@/src/features/check-in/use-check-in-progress';
import { useRelativesQuery } from '@/src/features/relatives/use-relatives-query';
import { useUserQuery } from '@/src/features/user/use-user-query';
import { GAP } from '@/src/styles/metrics';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmDial } from './ConfirmDial';
import { EmergencySheet } from './EmergencySheet';
import { FailedSmsNotice } from './FailedSmsNotice';
import { HomeHeader } from './HomeHeader';
import { NightDeadlineNotice } from './NightDeadlineNotice';
import { OpenAlertCard } from './OpenAlertCard';
import { PermissionNotice } from './PermissionNotice';
import { PermissionSheet } from './PermissionSheet';
import { RecipientsCard } from './RecipientsCard';
import { ResolutionCard } from './ResolutionCard';
import { StatusHero, UnknownStatusHero } from './StatusHero';

// The screen's padding, the tab bar, one card and the top edge of the next.
const RESERVED_HEIGHT = 202;

export function HomeScreen(): ReactElement {
    const userQuery = useUserQuery();
    const relativesQuery = useRelativesQuery();
    const isCheckInQueued = useCheckInProgress() === 'queued';
    const [isEmergencySheetOpen, setIsEmergencySheetOpen] = useState(false);
    const insets = useSafeAreaInsets();
    const safeHeight =
        useWindowDimensions().height - insets.top - insets.bottom;

    const user = userQuery.data;
    const relatives = relativesQuery.data;
    const openAlert = user?.status === 'alerted' ? user.lastAlert : null;

    // Notices never affect this height, so Confirm stays put. In an emergency
    // Confirm yields its space to Call 119 and the state of each text.
    const topHeight =
        openAlert?.kind === 'emergency' ? 0 : safeHeight - RESERVED_HEIGHT;

    async function refreshHome(): Promise<void> {
        await flushCheckInQueue();
        await Promise.all([userQuery.refetch(), relativesQuery.refetch()]);
    }

    return (
        <Screen onRefresh={refreshHome}>
            <View style={{ gap: GAP, minHeight: topHeight }}>
                <HomeHeader onGetHelp={() => setIsEmergencySheetOpen(true)} />
                {user ? (
                    <StatusHero user={user} />
                ) : (
                    <UnknownStatusHero
                        hasFailed={userQuery.errorUpdateCount > 0}
                    />
                )}
                <ConfirmDial user={user} />
            </View>

            {isCheckInQueued && (
                <QueuedCheckInNotice
                    alertAt={relatives?.length ? (user?.alertAt ?? null) : null}
                />
            )}
            {openAlert && (
                <OpenAlertCard alert={openAlert} relatives={relatives ?? []} />
            )}
            {!isCheckInQueued && <StaleDataNotice query={userQuery} />}
            {user?.lastAlert && <ResolutionCard alert={user.lastAlert} />}
            {user && <PermissionNotice user={user} />}
            {user && relatives && !openAlert && (
                <>
                    <FailedSmsNotice relatives={relatives} />
                    {relatives.length > 0 && (
                        <NightDeadlineNotice user={user} />
                    )}
                    <RecipientsCard user={user} relatives={relatives} />
                </>
            )}

            {isEmergencySheetOpen && (
                <EmergencySheet
                    relatives={relatives}
                    isOffline={userQuery.isError}
                    onClose={() => setIsEmergencySheetOpen(false)}
                />
            )}
            {!isEmergencySheetOpen && user?.status === 'ok' && (
                <PermissionSheet />
            )}
        </Screen>
    );
}
