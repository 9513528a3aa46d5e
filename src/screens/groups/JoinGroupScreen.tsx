import { normalizeInviteCode } from '@/server/src/input-rules/invite-code';
import { BackButton } from '@/src/components/BackButton';
import { FormScreen } from '@/src/components/form/FormScreen';
import { NameField } from '@/src/components/form/NameField';
import { submitForm } from '@/src/components/form/submit-form';
import { SubmitRow } from '@/src/components/SubmitRow';
import { Heading } from '@/src/components/ui/Heading';
import { IconList } from '@/src/components/ui/IconList';
import { joinGroup } from '@/src/features/groups/group-actions';
import { useInviteQuery } from '@/src/features/groups/group-queries';
import { useUserQuery } from '@/src/features/user/use-user-query';
import { showToast } from '@/src/lib/toast';
import type { ScreenProps } from '@/src/navigation/routes';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PrivacyNotice, RelativesOnlyNotice } from './GroupNotices';
import { InviteCodeField } from './InviteCodeField';
import { InvitePreviewCard } from './InvitePreviewCard';

export function JoinGroupScreen({
    navigation,
}: ScreenProps<'JoinGroup'>): ReactElement {
    const { t } = useTranslation();
    const user = useUserQuery().data;
    const form = useForm({
        defaultValues: { code: '', name: user?.name ?? '' },
    });
    const code = normalizeInviteCode(
        useWatch({ control: form.control, name: 'code' }),
    );
    const inviteQuery = useInviteQuery(code);
    const preview = inviteQuery.data;

    // The keyboard would cover the group's details.
    useEffect(() => {
        if (preview) {
            Keyboard.dismiss();
        }
    }, [preview]);

    async function submitCode({ name }: { name: string }): Promise<void> {
        // Nobody joins a group before seeing who invited them.
        if (!preview) {
            await inviteQuery.refetch();
            return;
        }
        await joinGroup(code, name);
        showToast(
            'success',
            t('joinGroup.joined', { name: preview.groupName }),
        );
        if (navigation.isFocused()) {
            navigation.popTo('Tabs', { screen: 'Groups' });
        }
    }

    return (
        <FormScreen
            form={form}
            header={<BackButton destination={t('tabs.Groups')} />}
            footer={
                <SubmitRow
                    label={t(
                        preview ? 'joinGroup.join' : 'joinGroup.checkCode',
                    )}
                    onPress={() => submitForm(form, submitCode)}
                    onCancel={navigation.goBack}
                />
            }
        >
            <Heading>{t('joinGroup.title')}</Heading>
            <InviteCodeField query={inviteQuery} />
            {preview ? (
                <>
                    <InvitePreviewCard {...preview} />
                    <NameField label={t('groupDetail.displayName')} />
                    <PrivacyNotice />
                    <RelativesOnlyNotice role='member' />
                </>
            ) : (
                <IconList
                    tone='info'
                    items={[
                        { icon: 'key', text: t('joinGroup.hint') },
                        { icon: 'eye', text: t('joinGroup.previewHint') },
                        { icon: 'exit', text: t('joinGroup.leaveHint') },
                    ]}
                />
            )}
        </FormScreen>
    );
}
