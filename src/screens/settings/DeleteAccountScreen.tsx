import { BackButton } from '@/src/components/BackButton';
import { Button } from '@/src/components/ui/Button';
import { Heading } from '@/src/components/ui/Heading';
import { IconList } from '@/src/components/ui/IconList';
import { Notice } from '@/src/components/ui/Notice';
import { Screen } from '@/src/components/ui/Screen';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import { TextField } from '@/src/components/ui/TextField';
import { deleteAccount } from '@/src/features/auth/account-actions';
import { isDeletionKeyword } from '@/src/features/auth/deletion-keyword';
import { showErrorToast, showToast } from '@/src/lib/toast';
import { useServices } from '@/src/services/services';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function DeleteAccountScreen(): ReactElement {
    const { t } = useTranslation();
    const services = useServices();
    const [keyword, setKeyword] = useState('');

    async function handleDelete(): Promise<void> {
        try {
            await deleteAccount(services);
            showToast('success', t('deleteAccount.deleted'));
        } catch (error) {
            showErrorToast(error);
        }
    }

    return (
        <Screen
            header={<BackButton destination={t('tabs.Settings')} />}
            footer={
                <Button
                    variant='danger'
                    label={t('deleteAccount.title')}
                    isDisabled={!isDeletionKeyword(keyword)}
                    onPress={handleDelete}
                />
            }
        >
            <Heading highlightColor='danger'>
                {t('deleteAccount.heading')}
            </Heading>
            <Notice
                tone='danger'
                icon='warning'
                message={t('deleteAccount.warning')}
            />
            <SectionLabel>{t('deleteAccount.listTitle')}</SectionLabel>
            <IconList
                tone='neutral'
                items={[
                    { icon: 'person', text: t('deleteAccount.profile') },
                    { icon: 'heart', text: t('deleteAccount.history') },
                    { icon: 'people', text: t('deleteAccount.groups') },
                ]}
            />
            <TextField
                label={t('deleteAccount.keywordLabel')}
                autoCapitalize='none'
                returnKeyType='done'
                value={keyword}
                onChangeText={setKeyword}
            />
        </Screen>
    );
}
