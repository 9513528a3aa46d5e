import { ApiError } from '@/src/api/api-error';
import { i18n } from './i18n';

/** Explains a failure in the user's language. */
export function getErrorMessage(error: unknown): string {
    if (!(error instanceof ApiError)) {
        return i18n.t('errors.unknown');
    }
    if (error.status === undefined) {
        return i18n.t('errors.network');
    }
    // A newer server can send a code that this release does not know.
    return error.code
        ? i18n.t([`errors.codes.${error.code}`, 'errors.unknown'])
        : i18n.t('errors.unknown');
}
