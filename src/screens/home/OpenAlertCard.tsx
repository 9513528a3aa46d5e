import type { AlertDto, RelativeDto } from '@/src/api/generated/client';
import { SMS_STATUS_STYLES } from '@/src/components/status-styles';
import { Avatar } from '@/src/components/ui/Avatar';
import { Card } from '@/src/components/ui/Card';
import { Divider } from '@/src/components/ui/Divider';
import { ListRow } from '@/src/components/ui/ListRow';
import { Notice } from '@/src/components/ui/Notice';
import { useDateTimeFormatter } from '@/src/features/time/use-date-time-formatter';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmergencyCallButton } from './EmergencyCallButton';
import { RecipientsRow } from './RecipientsRow';
import { SmsComposerButton } from './SmsComposerButton';

interface AlertProps {
    alert: AlertDto;
}

function AlertRecipients({ alert }: AlertProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const formatDateTime = useDateTimeFormatter();
    const { kind, recipients } = alert;
    const firstSentAt = recipients[0]?.sentAt;
    const areAllSent = recipients.every(({ status }) => status === 'sent');

    if (recipients.length === 0) {
        return (
            <Notice
                tone='danger'
                icon='alert-circle'
                title={t('home.nobodyNotified')}
                message={t('home.nobodyNotifiedMessage')}
                onPress={() =>
                    navigation.navigate('Tabs', { screen: 'Relatives' })
                }
            />
        );
    }
    if (kind === 'missed' && areAllSent && firstSentAt) {
        return (
            <RecipientsRow
                people={recipients}
                message={t('home.wereTexted', {
                    count: recipients.length,
                    time: formatDateTime(firstSentAt),
                })}
            />
        );
    }
    return (
        <Card>
            {recipients.map(({ relativeId, name, status, sentAt }, index) => (
                <Fragment key={relativeId}>
                    {index > 0 && <Divider />}
                    <ListRow
                        leading={<Avatar name={name} colorIndex={index} />}
                        title={name}
                        subtitle={sentAt ? formatDateTime(sentAt) : undefined}
                        chip={{
                            label: t(`smsStatus.${status}`),
                            ...SMS_STATUS_STYLES[status],
                        }}
                    />
                </Fragment>
            ))}
        </Card>
    );
}

/** Shows the actual state of each text of the open alert. */
export function OpenAlertCard({
    alert,
    relatives,
}: AlertProps & { relatives: RelativeDto[] }): ReactElement {
    const isEmergency = alert.kind === 'emergency';
    const unreachedRelatives = relatives.filter(({ id }) =>
        alert.recipients.some(
            ({ relativeId, status }) => relativeId === id && status !== 'sent',
        ),
    );

    return (
        <>
            {isEmergency && <EmergencyCallButton variant='danger' />}
            <AlertRecipients alert={alert} />
            {isEmergency && unreachedRelatives.length > 0 && (
                <SmsComposerButton relatives={unreachedRelatives} />
            )}
        </>
    );
}
