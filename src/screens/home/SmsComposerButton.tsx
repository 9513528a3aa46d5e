import type { RelativeDto } from '@/src/api/generated/client';
import { Button } from '@/src/components/ui/Button';
import { ErrorText } from '@/src/components/ui/ErrorText';
import { useServices } from '@/src/services/services';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** Asks for help through the device's own SMS app, which needs no server. */
export function SmsComposerButton({
    relatives,
}: {
    relatives: RelativeDto[];
}): ReactElement {
    const { t } = useTranslation();
    const { systemActions } = useServices();
    const { mutate: openComposer, isError } = useMutation({
        mutationFn: () =>
            systemActions.openSmsComposer(
                relatives.map(({ phone }) => phone),
                t('emergency.composedText'),
            ),
    });

    return (
        <>
            <Button
                variant='dangerOutline'
                icon='chatbubble'
                label={t('emergency.compose')}
                onPress={openComposer}
            />
            {isError && <ErrorText>{t('emergency.composeFailed')}</ErrorText>}
        </>
    );
}
