import type { NotificationKind } from '@/src/api/generated/client';
import { queryClient } from '@/src/api/query-client';
import { Button } from '@/src/components/ui/Button';
import { ButtonRow } from '@/src/components/ui/ButtonRow';
import { ErrorText } from '@/src/components/ui/ErrorText';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import { formatClockTime } from '@/src/features/time/format-time';
import { getServerNowMs } from '@/src/features/time/server-clock';
import { useServerTime } from '@/src/features/time/use-server-time';
import { useUserQuery } from '@/src/features/user/use-user-query';
import { useActionError } from '@/src/lib/use-action-error';
import type { ReactElement } from 'react';
import { advanceClock } from '../dev-api';

const STAGE_NAMES: Record<NotificationKind, string> = {
    reminder_24h: 'the 24 h reminder',
    reminder_6h: 'the 6 h reminder',
    reminder_1h: 'the final reminder',
    overdue: 'the deadline',
    alerted: 'the alert',
    no_relatives: 'the alert',
    resumed: 'the end of the pause',
};

// Lands past the stage despite the error of the clock offset.
const SKIP_MARGIN_MS = 2000;

export function ClockSection({ onSkip }: { onSkip: () => void }): ReactElement {
    const { errorMessage, runAction } = useActionError();
    const nextStage = useUserQuery().data?.notifications[0];
    const clockTime = useServerTime(formatClockTime);

    function skipMinutes(minutes: number): Promise<void> {
        return runAction(async () => {
            await advanceClock(minutes);
            await queryClient.invalidateQueries();
            onSkip();
        });
    }

    function skipTo(instant: string): Promise<void> {
        const remainingMs = Date.parse(instant) - getServerNowMs();
        return skipMinutes(Math.ceil((remainingMs + SKIP_MARGIN_MS) / 60_000));
    }

    return (
        <>
            <SectionLabel>{`Server clock: ${clockTime}`}</SectionLabel>
            {nextStage && (
                <Button
                    icon='play-forward'
                    label={`Skip to ${STAGE_NAMES[nextStage.kind]}`}
                    onPress={() => skipTo(nextStage.scheduledAt)}
                />
            )}
            <ButtonRow>
                <Button
                    variant='secondary'
                    label='Skip 1 hour'
                    onPress={() => skipMinutes(60)}
                />
                <Button
                    variant='secondary'
                    label='Skip 1 day'
                    onPress={() => skipMinutes(24 * 60)}
                />
            </ButtonRow>
            {errorMessage && <ErrorText>{errorMessage}</ErrorText>}
        </>
    );
}
