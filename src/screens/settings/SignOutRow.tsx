import { ConfirmSheet } from '@/src/components/ConfirmSheet';
import { Button } from '@/src/components/ui/Button';
import { ErrorText } from '@/src/components/ui/ErrorText';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { Notice } from '@/src/components/ui/Notice';
import { signOut } from '@/src/features/auth/account-actions';
import { pauseCheckIns } from '@/src/features/settings/pause';
import type { User } from '@/src/features/user/user-cache';
import { useActionError } from '@/src/lib/use-action-error';
import { useServices } from '@/src/services/services';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

function PauseOffer(): ReactElement {
    const { t } = useTranslation();
    const services = useServices();
    const { errorMessage, runAction } = useActionError();

    async function pauseAndSignOut(): Promise<void> {
        await pauseCheckIns(null);
        await signOut(services);
    }

    return (
        <>
            <Notice
                tone='warning'
                icon='warning'
                message={t('signOut.warning')}
            />
            {errorMessage && <ErrorText>{errorMessage}</ErrorText>}
            <Button
                label={t('signOut.pauseAndSignOut')}
                onPress={() => runAction(pauseAndSignOut)}
            />
        </>
    );
}

export function SignOutRow({ user }: { user: User }): ReactElement {
    const { t } = useTranslation();
    const services = useServices();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <>
            <ListRow
                leading={<IconTile icon='log-out' tone='neutral' size={38} />}
                title={t('signOut.title')}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <ConfirmSheet
                    icon='log-out'
                    title={t('signOut.sheetTitle')}
                    message={t('signOut.message')}
                    confirmLabel={t('signOut.title')}
                    onConfirm={() => signOut(services)}
                    onClose={() => setIsSheetOpen(false)}
                >
                    {user.deadlineAt !== null && <PauseOffer />}
                </ConfirmSheet>
            )}
        </>
    );
}
