import { maskPhoneNumber } from '@/server/src/input-rules/phone-number';
import { ApiError } from '@/src/api/api-error';
import type { RelativeDto } from '@/src/api/generated/client';
import { SMS_STATUS_STYLES } from '@/src/components/status-styles';
import { Avatar } from '@/src/components/ui/Avatar';
import { Card } from '@/src/components/ui/Card';
import { StatusChip } from '@/src/components/ui/StatusChip';
import { Text } from '@/src/components/ui/Text';
import { resendIntroSms } from '@/src/features/relatives/relative-actions';
import { formatShortDate } from '@/src/features/time/format-time';
import { useDateTimeFormatter } from '@/src/features/time/use-date-time-formatter';
import { showErrorToast, showToast } from '@/src/lib/toast';
import { CARD_PADDING, GAP } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardAction } from './CardAction';
import { DeleteRelativeSheet } from './DeleteRelativeSheet';

function LastSmsChip({ lastSms }: Pick<RelativeDto, 'lastSms'>): ReactElement {
    const { t } = useTranslation();
    if (!lastSms) {
        const label = t('relatives.noIntro');
        return <StatusChip icon='warning' tone='warning' label={label} />;
    }
    return (
        <StatusChip
            {...SMS_STATUS_STYLES[lastSms.status]}
            label={t(`relatives.smsStatus.${lastSms.status}`, {
                kind: t(`relatives.smsKinds.${lastSms.kind}`),
                date: formatShortDate(lastSms.createdAt),
            })}
        />
    );
}

interface RelativeCardProps {
    relative: RelativeDto;
    colorIndex: number;
    isOnlyRelative: boolean;
}

export function RelativeCard({
    relative,
    colorIndex,
    isOnlyRelative,
}: RelativeCardProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const navigation = useNavigation();
    const formatDateTime = useDateTimeFormatter();
    const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
    const { id, name, relation, phone, lastSms } = relative;

    const resendMutation = useMutation({
        mutationFn: resendIntroSms,
        onSuccess: () =>
            showToast('success', t('relatives.introResent', { name })),
        onError: (error) => {
            if (error instanceof ApiError && error.retryAt) {
                const time = formatDateTime(error.retryAt);
                showToast('info', t('relatives.resendTooSoon', { time }));
            } else {
                showErrorToast(error);
            }
        },
    });

    return (
        <Card>
            <View accessible style={styles.summary}>
                <Avatar name={name} colorIndex={colorIndex} />
                <View style={styles.texts}>
                    <Text variant='heading'>{name}</Text>
                    <Text
                        variant='caption'
                        color='textSecondary'
                        style={styles.detail}
                    >
                        {`${t(`relatives.relations.${relation}`)} · ${maskPhoneNumber(phone)}`}
                    </Text>
                    <LastSmsChip lastSms={lastSms} />
                </View>
            </View>
            <View style={[styles.actions, { backgroundColor: colors.border }]}>
                <CardAction
                    icon='paper-plane-outline'
                    label={t('relatives.resendIntro')}
                    relativeName={name}
                    isBusy={resendMutation.isPending}
                    onPress={() => resendMutation.mutate(id)}
                />
                <CardAction
                    icon='create-outline'
                    label={t('common.edit')}
                    relativeName={name}
                    onPress={() =>
                        navigation.navigate('RelativeEditor', { relative })
                    }
                />
                <CardAction
                    icon='trash-outline'
                    label={t('common.delete')}
                    relativeName={name}
                    color='danger'
                    onPress={() => setIsDeleteSheetOpen(true)}
                />
            </View>
            {isDeleteSheetOpen && (
                <DeleteRelativeSheet
                    relative={relative}
                    isOnlyRelative={isOnlyRelative}
                    onClose={() => setIsDeleteSheetOpen(false)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', gap: GAP, padding: CARD_PADDING },
    texts: { flex: 1 },
    detail: { marginBottom: 8 },
    // The background shows through the gaps as dividers, also after wrapping.
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, paddingTop: 1 },
});
