import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './ui/Button';
import { ButtonRow } from './ui/ButtonRow';

type SubmitRowProps = ComponentProps<typeof Button> & { onCancel: () => void };

/** A Cancel button beside the button that the other props describe. */
export function SubmitRow({
    onCancel,
    ...buttonProps
}: SubmitRowProps): ReactElement {
    const { t } = useTranslation();
    return (
        <ButtonRow>
            <Button
                variant='secondary'
                label={t('common.cancel')}
                onPress={onCancel}
            />
            <Button {...buttonProps} />
        </ButtonRow>
    );
}
