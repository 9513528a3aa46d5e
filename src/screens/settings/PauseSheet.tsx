import { SubmitRow } from '@/src/components/SubmitRow';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { ErrorText } from '@/src/components/ui/ErrorText';
import { Notice } from '@/src/components/ui/Notice';
import { OptionGrid } from '@/src/components/ui/OptionGrid';
import {
    computeResumeTime,
    PAUSE_DAY_COUNTS,
    pauseCheckIns,
} from '@/src/features/settings/pause';
import { useDateTimeFormatter } from '@/src/features/time/use-date-time-formatter';
import { useActionError } from '@/src/lib/use-action-error';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function PauseSheet({ onClose }: { onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const formatDateTime = useDateTimeFormatter();
    const { errorMessage, runAction } = useActionError();
    const [dayCount, setDayCount] = useState<number | null>(1);
    const resumeAt = computeResumeTime(dayCount);
    const options = [
        ...PAUSE_DAY_COUNTS.map((count) => ({
            value: count,
            label: t('pause.days', { count }),
        })),
        { value: null, label: t('pause.untilConfirm') },
    ];

    async function startPause(): Promise<void> {
        await pauseCheckIns(dayCount);
        onClose();
        navigation.navigate('Tabs', { screen: 'Home' });
    }

    return (
        <BottomSheet
            icon='pause'
            tone='neutral'
            title={t('pause.sheetTitle')}
            onDismiss={onClose}
        >
            <OptionGrid
                label={t('pause.duration')}
                options={options}
                value={dayCount}
                onChange={setDayCount}
            />
            <Notice
                tone='warning'
                icon='warning'
                message={
                    resumeAt
                        ? t('pause.warningUntilTime', {
                              time: formatDateTime(resumeAt),
                          })
                        : t('pause.warningUntilConfirm')
                }
            />
            {errorMessage && <ErrorText>{errorMessage}</ErrorText>}
            <SubmitRow
                label={t('pause.title')}
                onPress={() => runAction(startPause)}
                onCancel={onClose}
            />
        </BottomSheet>
    );
}
