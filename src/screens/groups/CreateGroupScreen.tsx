import { BackButton } from '@/src/components/BackButton';
import { FormScreen } from '@/src/components/form/FormScreen';
import { NameField } from '@/src/components/form/NameField';
import { submitForm } from '@/src/components/form/submit-form';
import { Button } from '@/src/components/ui/Button';
import { Heading } from '@/src/components/ui/Heading';
import { IconList } from '@/src/components/ui/IconList';
import { Spacer } from '@/src/components/ui/Spacer';
import { Text } from '@/src/components/ui/Text';
import { addGroup } from '@/src/features/groups/group-actions';
import type { ScreenProps } from '@/src/navigation/routes';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RelativesOnlyNotice } from './GroupNotices';

export function CreateGroupScreen({
    navigation,
}: ScreenProps<'CreateGroup'>): ReactElement {
    const { t } = useTranslation();
    const form = useForm({ defaultValues: { name: '' } });

    async function saveGroup({ name }: { name: string }): Promise<void> {
        const group = await addGroup(name);
        if (navigation.isFocused()) {
            navigation.replace('GroupDetail', { groupId: group.id });
        }
    }

    return (
        <FormScreen
            form={form}
            header={<BackButton destination={t('tabs.Groups')} />}
            footer={
                <Button
                    label={t('groups.create')}
                    onPress={() => submitForm(form, saveGroup)}
                />
            }
        >
            <Heading>{t('groups.createTitle')}</Heading>
            <Text color='textSecondary'>{t('groups.createMessage')}</Text>
            <NameField
                label={t('groups.nameLabel')}
                placeholder={t('groups.namePlaceholder')}
                autoFocus
            />
            <IconList
                tone='primary'
                items={[
                    { icon: 'key', text: t('groups.inviteHint') },
                    { icon: 'eye', text: t('groups.statusHint') },
                    { icon: 'lock-closed', text: t('groups.privacyHint') },
                ]}
            />
            <Spacer />
            <RelativesOnlyNotice role='owner' />
        </FormScreen>
    );
}
