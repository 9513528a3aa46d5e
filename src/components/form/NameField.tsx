import { findNameError } from '@/server/src/input-rules/name';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../ui/TextField';

type NameFieldProps = TextFieldProps & {
    /** The form field that the keyboard's return key moves to. */
    nextFieldName?: string;
};

/**
 * Edits the `name` value of the enclosing form. It has no maxLength and never
 * rewrites the text, because either would interrupt Hangul composition.
 */
export function NameField({
    nextFieldName,
    ...textFieldProps
}: NameFieldProps): ReactElement {
    const { setFocus } = useFormContext();
    const { t } = useTranslation();
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController<{ name: string }>({
        name: 'name',
        rules: {
            validate: (name) => {
                const error = findNameError(name);
                return error === null || t(`fields.nameErrors.${error}`);
            },
        },
    });

    return (
        <TextField
            ref={ref}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            error={fieldState.error?.message}
            autoCapitalize='words'
            returnKeyType={nextFieldName ? 'next' : 'done'}
            submitBehavior={nextFieldName ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={() => nextFieldName && setFocus(nextFieldName)}
            {...textFieldProps}
        />
    );
}
