import { getErrorMessage } from '@/src/i18n/error-message';
import { useState } from 'react';

interface ActionError {
    errorMessage: string | undefined;
    runAction: (action: () => Promise<void>) => Promise<void>;
}

/** Holds an action's failure for display in a sheet, which covers toasts. */
export function useActionError(): ActionError {
    const [errorMessage, setErrorMessage] = useState<string>();

    async function runAction(action: () => Promise<void>): Promise<void> {
        setErrorMessage(undefined);
        try {
            await action();
        } catch (error) {
            setErrorMessage(getErrorMessage(error));
        }
    }

    return { errorMessage, runAction };
}
