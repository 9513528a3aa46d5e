import { formatPhoneNumber } from '@/server/src/input-rules/phone-number';
import { BackButton } from '@/src/components/BackButton';
import { FormScreen } from '@/src/components/form/FormScreen';
import { NameField } from '@/src/components/form/NameField';
import { PhoneField } from '@/src/components/form/PhoneField';
import { submitForm } from '@/src/components/form/submit-form';
import { Button } from '@/src/components/ui/Button';
import { Heading } from '@/src/components/ui/Heading';
import { Spacer } from '@/src/components/ui/Spacer';
import { Text } from '@/src/components/ui/Text';
import { useUserQuery } from '@/src/features/user/use-user-query';
import { updateUser } from '@/src/features/user/user-cache';
import { formatPhoneInput } from '@/src/lib/phone-input';
import { showToast } from '@/src/lib/toast';
import type { ScreenProps } from '@/src/navigation/routes';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SenderPreview, type ProfileValues } from './SenderPreview';

export function MyInfoScreen({
    navigation,
    route,
}: ScreenProps<'MyInfo'>): ReactElement {
    const { t } = useTranslation();
    const user = useUserQuery().data;
    const nextRouteName = route.params?.nextRouteName;
    const form = useForm<ProfileValues>({
        defaultValues: {
            name: user?.name ?? '',
            phone: user?.phone ? formatPhoneNumber(user.phone) : '',
        },
    });

    async function saveProfile({ name, phone }: ProfileValues): Promise<void> {
        await updateUser({ name, phone });
        showToast(
            'success',
            t('myInfo.saved', {
                name: name.trim(),
                phone: formatPhoneInput(phone),
            }),
        );
        // The user can leave while the request is in flight.
        if (!navigation.isFocused()) {
            return;
        }
        if (nextRouteName) {
            navigation.replace(nextRouteName);
        } else {
            navigation.goBack();
        }
    }

    return (
        <FormScreen
            form={form}
            header={<BackButton />}
            footer={
                <Button
                    label={t(
                        nextRouteName
                            ? 'myInfo.saveAndContinue'
                            : 'common.save',
                    )}
                    onPress={() => submitForm(form, saveProfile)}
                />
            }
        >
            <Heading>{t('myInfo.title')}</Heading>
            <Text color='textSecondary'>{t('myInfo.message')}</Text>
            <NameField
                label={t('fields.name')}
                autoComplete='name'
                nextFieldName='phone'
            />
            <PhoneField autoComplete='tel' />
            <Spacer />
            <SenderPreview />
        </FormScreen>
    );
}
