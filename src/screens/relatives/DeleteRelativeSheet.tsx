import type { RelativeDto } from '@/src/api/generated/client';
import { ConfirmSheet } from '@/src/components/ConfirmSheet';
import { Notice } from '@/src/components/ui/Notice';
import { removeRelative } from '@/src/features/relatives/relative-actions';
import { showToast } from '@/src/lib/toast';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface DeleteRelativeSheetProps {
    relative: RelativeDto;
    isOnlyRelative: boolean;
    onClose: () => void;
}

export function DeleteRelativeSheet({
    relative: { id, name },
    isOnlyRelative,
    onClose,
}: DeleteRelativeSheetProps): ReactElement {
    const { t } = useTranslation();
    return (
        <ConfirmSheet
            icon='trash'
            title={t('relatives.deleteTitle', { name })}
            message={t('relatives.deleteMessage')}
            confirmLabel={t('common.delete')}
            onClose={onClose}
            onConfirm={async () => {
                await removeRelative(id);
                showToast('success', t('relatives.deleted', { name }));
            }}
        >
            {isOnlyRelative && (
                <Notice
                    tone='warning'
                    icon='warning'
                    message={t('relatives.deleteLastWarning')}
                />
            )}
        </ConfirmSheet>
    );
}
