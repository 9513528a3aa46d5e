import { parseMobileNumber } from '@/server/src/input-rules/phone-number';
import { formatPhoneEdit, formatPhoneInput } from '@/src/lib/phone-input';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../ui/TextField';

/** Edits the `phone` value of the enclosing form. */
export function PhoneField({
    autoComplete,
}: Pick<TextFieldProps, 'autoComplete'>): ReactElement {
    const { t } = useTranslation();
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController<{ phone: string }>({
        name: 'phone',
        rules: {
            validate: (phone) => {
                const { error } = parseMobileNumber(phone);
                return error === null || t(`fields.phoneErrors.${error}`);
            },
        },
    });

    function handleBlur(): void {
        // An unconditional change would clear an error set by the server.
        if (formatPhoneInput(value) !== value) {
            onChange(formatPhoneInput(value));
        }
        onBlur();
    }

    return (
        <TextField
            ref={ref}
            label={t('fields.phone')}
            placeholder='010-1234-5678'
            keyboardType='phone-pad'
            returnKeyType='done'
            autoComplete={autoComplete}
            value={value}
            onChangeText={(text) => onChange(formatPhoneEdit(value, text))}
            onBlur={handleBlur}
            error={fieldState.error?.message}
        />
    );
}
