import { ApiError } from '@/src/api/api-error';
import { getErrorMessage } from '@/src/i18n/error-message';
import { showErrorToast } from '@/src/lib/toast';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

/**
 * Validates `form` and passes its values to `saveValues`. A refusal that names
 * a field appears beside it, and any other failure in a toast.
 */
export async function submitForm<Values extends FieldValues>(
    form: UseFormReturn<Values>,
    saveValues: (values: Values) => Promise<void>,
    describeFieldError: (error: ApiError) => string = getErrorMessage,
): Promise<void> {
    try {
        await form.handleSubmit(saveValues)();
    } catch (error) {
        if (
            error instanceof ApiError &&
            error.field !== undefined &&
            error.field in form.getValues()
        ) {
            form.setError(
                error.field as Path<Values>,
                { message: describeFieldError(error) },
                { shouldFocus: true },
            );
        } else {
            showErrorToast(error);
        }
    }
}
