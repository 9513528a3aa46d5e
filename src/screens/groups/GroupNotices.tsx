import type { GroupRole } from '@/src/api/generated/client';
import { Notice } from '@/src/components/ui/Notice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function RelativesOnlyNotice({
    role,
}: {
    role: GroupRole;
}): ReactElement {
    const { t } = useTranslation();
    const message = t(`groups.${role}Note`);
    return <Notice tone='info' icon='chatbubble-ellipses' message={message} />;
}

export function PrivacyNotice(): ReactElement {
    const { t } = useTranslation();
    const message = t('groupDetail.privacyNote');
    return <Notice tone='primary' icon='lock-closed' message={message} />;
}
