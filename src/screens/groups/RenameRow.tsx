import { NameField } from '@/src/components/form/NameField';
import { SubmitRow } from '@/src/components/SubmitRow';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { ErrorText } from '@/src/components/ui/ErrorText';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { useActionError } from '@/src/lib/use-action-error';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface RenameRowProps {
    title: string;
    fieldLabel: string;
    currentName: string;
    onSave: (name: string) => Promise<void>;
}

function RenameSheet({
    title,
    fieldLabel,
    currentName,
    onSave,
    onClose,
}: RenameRowProps & { onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const { errorMessage, runAction } = useActionError();
    const form = useForm({ defaultValues: { name: currentName } });
    const saveName = form.handleSubmit(async ({ name }) => {
        await onSave(name);
        onClose();
    });

    return (
        <BottomSheet
            icon='create'
            tone='primary'
            title={title}
            // A touch on the backdrop must not discard typed text.
            onDismiss={form.formState.isDirty ? undefined : onClose}
        >
            <FormProvider {...form}>
                <NameField label={fieldLabel} autoFocus />
            </FormProvider>
            {errorMessage && <ErrorText>{errorMessage}</ErrorText>}
            <SubmitRow
                label={t('common.save')}
                onPress={() => runAction(saveName)}
                onCancel={onClose}
            />
        </BottomSheet>
    );
}

/** A row that opens a sheet with one name field. */
export function RenameRow(props: RenameRowProps): ReactElement {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <ListRow
                leading={<IconTile icon='create' tone='primary' size={38} />}
                title={props.title}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <RenameSheet {...props} onClose={() => setIsSheetOpen(false)} />
            )}
        </>
    );
}
