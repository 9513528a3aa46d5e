import { GAP } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';

/** The loading or error state of a query that has no data yet. */
export function QueryFallback({
    query,
}: {
    query: UseQueryResult;
}): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();

    // Each poll resets `isError`, which would make the error state flicker.
    if (query.errorUpdateCount > 0) {
        return (
            <EmptyState
                icon='cloud-offline'
                tone='warning'
                title={t('common.loadFailed')}
                message={t('errors.network')}
            >
                <Button
                    icon='refresh'
                    label={t('common.retry')}
                    onPress={() => query.refetch()}
                />
            </EmptyState>
        );
    }
    return (
        <View style={styles.loading}>
            <ActivityIndicator
                aria-hidden
                size='large'
                color={colors.primary}
            />
            <Text color='textSecondary'>{t('common.loading')}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    loading: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: GAP,
    },
});
