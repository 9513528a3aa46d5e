import { useActionError } from '@/src/lib/use-action-error';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from './ui/BottomSheet';
import { Button } from './ui/Button';
import { ErrorText } from './ui/ErrorText';
import type { IconName } from './ui/Icon';

interface ConfirmSheetProps {
    icon: IconName;
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    /** The sheet stays open and shows the error when this rejects. */
    onConfirm: () => Promise<void> | void;
    onClose: () => void;
    children?: ReactNode;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
    confirmLabel,
    cancelLabel,
    onConfirm,
    onClose,
    children,
    ...sheetProps
}: ConfirmSheetProps): ReactElement {
    const { t } = useTranslation();
    const { errorMessage, runAction } = useActionError();

    async function confirmAction(): Promise<void> {
        await onConfirm();
        onClose();
    }

    return (
        <BottomSheet tone='danger' onDismiss={onClose} {...sheetProps}>
            {children}
            {errorMessage && <ErrorText>{errorMessage}</ErrorText>}
            <Button
                variant='danger'
                label={confirmLabel}
                onPress={() => runAction(confirmAction)}
            />
            <Button
                variant='secondary'
                label={cancelLabel ?? t('common.cancel')}
                onPress={onClose}
            />
        </BottomSheet>
    );
}
