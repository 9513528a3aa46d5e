import type { RelativeDto } from '@/src/api/generated/client';
import { Notice } from '@/src/components/ui/Notice';
import { formatNames } from '@/src/features/relatives/format-names';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function FailedSmsNotice({
    relatives,
}: {
    relatives: RelativeDto[];
}): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const failedRelatives = relatives.filter(
        ({ lastSms }) => lastSms?.status === 'failed',
    );
    if (failedRelatives.length === 0) {
        return null;
    }
    return (
        <Notice
            tone='danger'
            icon='alert-circle'
            title={t('home.textFailed', {
                names: formatNames(failedRelatives),
            })}
            message={t('home.textFailedMessage')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Relatives' })}
        />
    );
}
