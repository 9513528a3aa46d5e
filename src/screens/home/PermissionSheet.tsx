import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import {
    requestPermissionChange,
    usePermissionStatus,
} from '@/src/features/notifications/notification-permissions';
import { showErrorToast } from '@/src/lib/toast';
import { useServices } from '@/src/services/services';
import { usePromptStore } from '@/src/stores/prompt-store';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const PROMPTS = {
    undetermined: {
        icon: 'notifications',
        textPrefix: 'permissions.notifications',
        actionKey: 'permissions.allowNotifications',
        answerKey: 'hasAskedForNotifications',
    },
    inexact: {
        icon: 'alarm',
        textPrefix: 'permissions.exactAlarms',
        actionKey: 'common.openSettings',
        answerKey: 'hasAskedForExactAlarms',
    },
} as const;

/** Gives the reason for each missing permission once, then requests it. */
export function PermissionSheet(): ReactNode {
    const { t } = useTranslation();
    const services = useServices();
    const status = usePermissionStatus();
    const answers = usePromptStore();
    const isFocused = useIsFocused();
    if (status !== 'undetermined' && status !== 'inexact') {
        return null;
    }
    const { icon, textPrefix, actionKey, answerKey } = PROMPTS[status];
    if (answers[answerKey] || !isFocused) {
        return null;
    }

    function recordAnswer(): void {
        usePromptStore.setState({ [answerKey]: true });
    }

    return (
        <BottomSheet
            icon={icon}
            tone='warning'
            title={t(`${textPrefix}Title`)}
            message={t(`${textPrefix}Message`)}
            ignoresBackdropPress
            onDismiss={recordAnswer}
        >
            <Button
                label={t(actionKey)}
                onPress={() =>
                    requestPermissionChange(services, status)
                        .catch(showErrorToast)
                        .finally(recordAnswer)
                }
            />
            <Button
                variant='secondary'
                label={t('common.notNow')}
                onPress={recordAnswer}
            />
        </BottomSheet>
    );
}
