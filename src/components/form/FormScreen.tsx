import type { ComponentProps, ReactElement } from 'react';
import {
    FormProvider,
    type FieldValues,
    type UseFormReturn,
} from 'react-hook-form';
import { Screen } from '../ui/Screen';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

type FormScreenProps<Values extends FieldValues> = ComponentProps<
    typeof Screen
> & { form: UseFormReturn<Values> };

/** A screen that provides `form` to its fields and guards unsaved input. */
export function FormScreen<Values extends FieldValues>({
    form,
    ...screenProps
}: FormScreenProps<Values>): ReactElement {
    return (
        <FormProvider {...form}>
            <Screen {...screenProps} />
            <UnsavedChangesGuard />
        </FormProvider>
    );
}
