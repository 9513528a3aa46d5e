import { Button } from '@/src/components/ui/Button';
import { ErrorText } from '@/src/components/ui/ErrorText';
import { EMERGENCY_PHONE_NUMBER } from '@/src/features/alerts/alert-actions';
import { useServices } from '@/src/services/services';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function EmergencyCallButton({
    variant,
}: {
    variant: 'danger' | 'dangerOutline';
}): ReactElement {
    const { t } = useTranslation();
    const { systemActions } = useServices();
    const { mutate: openDialer, isError } = useMutation({
        mutationFn: () => systemActions.openDialer(EMERGENCY_PHONE_NUMBER),
    });

    return (
        <>
            <Button
                variant={variant}
                icon='call'
                label={t('emergency.call')}
                onPress={openDialer}
            />
            {isError && <ErrorText>{t('emergency.callFailed')}</ErrorText>}
        </>
    );
}
