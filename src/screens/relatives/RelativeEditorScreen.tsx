import {
    formatPhoneNumber,
    parseMobileNumber,
} from '@/server/src/input-rules/phone-number';
import type { ApiError } from '@/src/api/api-error';
import type { CreateRelativeDto, Relation } from '@/src/api/generated/client';
import { BackButton } from '@/src/components/BackButton';
import { FormScreen } from '@/src/components/form/FormScreen';
import { NameField } from '@/src/components/form/NameField';
import { PhoneField } from '@/src/components/form/PhoneField';
import { submitForm } from '@/src/components/form/submit-form';
import { Button } from '@/src/components/ui/Button';
import { Heading } from '@/src/components/ui/Heading';
import type { IconName } from '@/src/components/ui/Icon';
import { Notice } from '@/src/components/ui/Notice';
import { OptionGrid } from '@/src/components/ui/OptionGrid';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import { Spacer } from '@/src/components/ui/Spacer';
import {
    addRelative,
    editRelative,
} from '@/src/features/relatives/relative-actions';
import { useRelativesQuery } from '@/src/features/relatives/use-relatives-query';
import { getErrorMessage } from '@/src/i18n/error-message';
import { showToast } from '@/src/lib/toast';
import type { ScreenProps } from '@/src/navigation/routes';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContactPickerCard } from './ContactPickerCard';

const RELATIONS: { value: Relation; icon: IconName }[] = [
    { value: 'family', icon: 'heart-outline' },
    { value: 'friend', icon: 'happy-outline' },
    { value: 'neighbour', icon: 'home-outline' },
    { value: 'other', icon: 'person-outline' },
];

export function RelativeEditorScreen({
    navigation,
    route,
}: ScreenProps<'RelativeEditor'>): ReactElement {
    const { t } = useTranslation();
    const relatives = useRelativesQuery().data;
    const editedRelative = route.params?.relative;
    const mode = editedRelative ? 'edit' : 'add';
    const form = useForm<CreateRelativeDto>({
        defaultValues: {
            name: editedRelative?.name ?? '',
            phone: editedRelative
                ? formatPhoneNumber(editedRelative.phone)
                : '',
            relation: editedRelative?.relation ?? 'family',
        },
    });
    const [phone, relation] = useWatch({
        control: form.control,
        name: ['phone', 'relation'],
    });

    function fillField(field: keyof CreateRelativeDto, value: string): void {
        form.setValue(field, value, { shouldDirty: true });
        form.clearErrors(field);
    }

    async function saveRelative(values: CreateRelativeDto): Promise<void> {
        const saved = editedRelative
            ? await editRelative(editedRelative.id, values)
            : await addRelative(values);
        // The full number, because the list's mask would hide a typo.
        showToast(
            'success',
            t('relativeEditor.saved', {
                name: saved.name,
                phone: formatPhoneNumber(saved.phone),
            }),
        );
        if (navigation.isFocused()) {
            navigation.popTo('Tabs', { screen: 'Relatives' });
        }
    }

    function describeFieldError(error: ApiError): string {
        const { e164 } = parseMobileNumber(form.getValues('phone'));
        const owner = relatives?.find((relative) => relative.phone === e164);
        return error.code === 'DUPLICATE_PHONE' && owner
            ? t('relativeEditor.duplicatePhone', { name: owner.name })
            : getErrorMessage(error);
    }

    return (
        <FormScreen
            form={form}
            header={<BackButton />}
            footer={
                <Button
                    label={t('common.save')}
                    onPress={() =>
                        submitForm(form, saveRelative, describeFieldError)
                    }
                />
            }
        >
            <Heading>{t(`relativeEditor.${mode}Title`)}</Heading>
            <ContactPickerCard
                selectedPhone={phone}
                onChooseNumber={(number) => fillField('phone', number)}
                onPick={(contact) => {
                    fillField('name', contact.name);
                    fillField('phone', contact.phone);
                }}
            />
            <NameField
                label={t('fields.name')}
                autoComplete='off'
                nextFieldName='phone'
            />
            <PhoneField autoComplete='off' />
            <SectionLabel>{t('relativeEditor.relation')}</SectionLabel>
            <OptionGrid
                label={t('relativeEditor.relation')}
                options={RELATIONS.map((option) => ({
                    ...option,
                    label: t(`relatives.relations.${option.value}`),
                }))}
                value={relation}
                onChange={(value) => fillField('relation', value)}
            />
            <Spacer />
            <Notice
                tone='primary'
                icon='chatbubble-ellipses'
                message={t(`relativeEditor.${mode}Note`)}
            />
        </FormScreen>
    );
}
