import { findNameError, normalizeName } from '@/server/src/input-rules/name';
import {
    maskPhoneNumber,
    parseMobileNumber,
} from '@/server/src/input-rules/phone-number';
import { Notice } from '@/src/components/ui/Notice';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export interface ProfileValues {
    name: string;
    phone: string;
}

/** Shows how the enclosing form's values will appear in a text. */
export function SenderPreview(): ReactElement {
    const { t } = useTranslation();
    const { name = '', phone = '' } = useWatch<ProfileValues>();
    const { e164 } = parseMobileNumber(phone);
    const message =
        e164 && !findNameError(name)
            ? t('myInfo.preview', {
                  name: normalizeName(name),
                  phone: maskPhoneNumber(e164),
              })
            : t('myInfo.privacy');

    return <Notice tone='primary' icon='lock-closed' message={message} />;
}
