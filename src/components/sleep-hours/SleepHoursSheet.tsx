import { isSleepDurationValid } from '@/server/src/input-rules/sleep-window';
import {
    DEFAULT_SLEEP_WINDOW,
    getDeviceTimeZone,
    saveSleepHours,
    type SleepWindow,
} from '@/src/features/settings/sleep-hours';
import type { User } from '@/src/features/user/user-cache';
import { showToast } from '@/src/lib/toast';
import { useActionError } from '@/src/lib/use-action-error';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ErrorText } from '../ui/ErrorText';
import { Notice } from '../ui/Notice';
import { TimeStepper } from './TimeStepper';

interface SleepHoursSheetProps {
    user: User;
    onClose: () => void;
}

export function SleepHoursSheet({
    user: { sleepHours },
    onClose,
}: SleepHoursSheetProps): ReactElement {
    const { t } = useTranslation();
    const { errorMessage, runAction } = useActionError();
    const initialWindow = sleepHours ?? DEFAULT_SLEEP_WINDOW;
    const [startTime, setStartTime] = useState(initialWindow.startTime);
    const [endTime, setEndTime] = useState(initialWindow.endTime);
    const isValid = isSleepDurationValid(startTime, endTime);

    function saveWindow(sleepWindow: SleepWindow | null): Promise<void> {
        return runAction(async () => {
            await saveSleepHours(sleepWindow);
            onClose();
            showToast(
                'success',
                t(sleepWindow ? 'sleepHours.saved' : 'sleepHours.turnedOff'),
            );
        });
    }

    return (
        <BottomSheet
            icon='moon'
            tone='info'
            title={t('sleepHours.title')}
            message={t('sleepHours.message')}
            onDismiss={onClose}
        >
            <Card>
                <TimeStepper
                    label={t('sleepHours.start')}
                    time={startTime}
                    onChange={setStartTime}
                />
                <Divider />
                <TimeStepper
                    label={t('sleepHours.end')}
                    time={endTime}
                    onChange={setEndTime}
                />
            </Card>
            {!isValid && (
                <ErrorText>{t('sleepHours.invalidDuration')}</ErrorText>
            )}
            <Notice
                tone='warning'
                icon='warning'
                message={t('sleepHours.warning')}
            />
            {sleepHours && sleepHours.timeZone !== getDeviceTimeZone() && (
                <Notice
                    tone='info'
                    icon='globe'
                    message={t('sleepHours.otherTimeZone', {
                        timeZone: sleepHours.timeZone,
                    })}
                />
            )}
            {errorMessage && <ErrorText>{errorMessage}</ErrorText>}
            <Button
                label={t(sleepHours ? 'common.save' : 'sleepHours.turnOn')}
                isDisabled={!isValid}
                onPress={() => saveWindow({ startTime, endTime })}
            />
            {sleepHours && (
                <Button
                    variant='secondary'
                    label={t('sleepHours.turnOff')}
                    onPress={() => saveWindow(null)}
                />
            )}
            <Button
                variant='secondary'
                label={t(sleepHours ? 'common.cancel' : 'common.notNow')}
                onPress={onClose}
            />
        </BottomSheet>
    );
}
