import { MAX_RELATIVE_COUNT } from '@/server/src/input-rules/limits';
import { QueryFallback } from '@/src/components/state/QueryFallback';
import { StaleDataNotice } from '@/src/components/state/StaleDataNotice';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Heading } from '@/src/components/ui/Heading';
import { Screen } from '@/src/components/ui/Screen';
import { StatusChip } from '@/src/components/ui/StatusChip';
import { Text } from '@/src/components/ui/Text';
import { useRelativesQuery } from '@/src/features/relatives/use-relatives-query';
import { useProfileNavigation } from '@/src/navigation/use-profile-navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RelativeCard } from './RelativeCard';
import { SleepHoursOffer } from './SleepHoursOffer';

export function RelativesScreen(): ReactElement {
    const { t } = useTranslation();
    const navigateWithProfile = useProfileNavigation();
    const query = useRelativesQuery();
    const relatives = query.data;

    const addButton = (
        <Button
            icon='add'
            label={t('relatives.add')}
            onPress={() => navigateWithProfile('RelativeEditor')}
        />
    );

    if (!relatives?.length) {
        return (
            <Screen onRefresh={query.refetch}>
                <Heading>{t('tabs.Relatives')}</Heading>
                <StaleDataNotice query={query} />
                {relatives ? (
                    <EmptyState
                        icon='heart'
                        title={t('relatives.emptyTitle')}
                        message={t('relatives.emptyMessage')}
                    >
                        {addButton}
                    </EmptyState>
                ) : (
                    <QueryFallback query={query} />
                )}
            </Screen>
        );
    }

    const isFull = relatives.length >= MAX_RELATIVE_COUNT;
    return (
        <Screen onRefresh={query.refetch} footer={!isFull && addButton}>
            <View style={styles.header}>
                <Heading>{t('tabs.Relatives')}</Heading>
                <StatusChip
                    icon='heart'
                    tone='primary'
                    label={t('relatives.usage', {
                        current: relatives.length,
                        max: MAX_RELATIVE_COUNT,
                    })}
                />
            </View>
            <Text color='textSecondary'>{t('relatives.subtitle')}</Text>
            <StaleDataNotice query={query} />
            {relatives.map((relative, index) => (
                <RelativeCard
                    key={relative.id}
                    relative={relative}
                    colorIndex={index}
                    isOnlyRelative={relatives.length === 1}
                />
            ))}
            {isFull && (
                <Text variant='caption' color='textSecondary' isCentered>
                    {t('relatives.limitReached')}
                </Text>
            )}
            <SleepHoursOffer />
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        marginBottom: -6,
    },
});
