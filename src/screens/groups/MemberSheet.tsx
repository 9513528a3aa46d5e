import type { MemberDto } from '@/src/api/generated/client';
import { SubmitRow } from '@/src/components/SubmitRow';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { ErrorText } from '@/src/components/ui/ErrorText';
import { removeMember } from '@/src/features/groups/group-actions';
import { showToast } from '@/src/lib/toast';
import { useActionError } from '@/src/lib/use-action-error';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberRow } from './MemberRow';

interface MemberSheetProps {
    member: MemberDto;
    onClose: () => void;
}

/** Confirms in the same sheet, because iOS cannot swap two modals at once. */
export function MemberSheet({
    member,
    onClose,
}: MemberSheetProps): ReactElement {
    const { t } = useTranslation();
    const { errorMessage, runAction } = useActionError();
    const [isConfirming, setIsConfirming] = useState(false);
    const name = member.displayName;

    async function confirmRemoval(): Promise<void> {
        await removeMember(member.id);
        onClose();
        showToast('success', t('groupDetail.removed', { name }));
    }

    if (isConfirming) {
        return (
            <BottomSheet
                icon='person-remove'
                tone='danger'
                title={t('groupDetail.removeTitle', { name })}
                message={t('groupDetail.removeMessage')}
                onDismiss={onClose}
            >
                {errorMessage && <ErrorText>{errorMessage}</ErrorText>}
                <SubmitRow
                    variant='danger'
                    label={t('groupDetail.removeConfirm')}
                    onPress={() => runAction(confirmRemoval)}
                    onCancel={onClose}
                />
            </BottomSheet>
        );
    }
    return (
        <BottomSheet
            icon='person'
            tone='primary'
            title={t('groupDetail.member')}
            onDismiss={onClose}
        >
            <Card>
                <MemberRow member={member} />
            </Card>
            <Button
                variant='dangerOutline'
                label={t('groupDetail.remove')}
                onPress={() => setIsConfirming(true)}
            />
            <Button
                variant='secondary'
                label={t('common.close')}
                onPress={onClose}
            />
        </BottomSheet>
    );
}
