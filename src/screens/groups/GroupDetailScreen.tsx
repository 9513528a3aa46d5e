import { ApiError } from '@/src/api/api-error';
import { BackButton } from '@/src/components/BackButton';
import { QueryFallback } from '@/src/components/state/QueryFallback';
import { StaleDataNotice } from '@/src/components/state/StaleDataNotice';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { useGroupQuery } from '@/src/features/groups/group-queries';
import type { ScreenProps } from '@/src/navigation/routes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JoinedGroupDetail } from './JoinedGroupDetail';
import { OwnedGroupDetail } from './OwnedGroupDetail';

export function GroupDetailScreen({
    navigation,
    route,
}: ScreenProps<'GroupDetail'>): ReactElement {
    const { t } = useTranslation();
    const query = useGroupQuery(route.params.groupId);
    const { data: group, error } = query;
    const header = <BackButton destination={t('tabs.Groups')} />;

    if (error instanceof ApiError && error.status === 404) {
        return (
            <Screen header={header}>
                <EmptyState
                    icon='people'
                    tone='neutral'
                    title={t('groupDetail.goneTitle')}
                    message={t('groupDetail.goneMessage')}
                >
                    <Button
                        label={t('common.back')}
                        onPress={navigation.goBack}
                    />
                </EmptyState>
            </Screen>
        );
    }
    if (group?.role === 'owner') {
        return <OwnedGroupDetail header={header} group={group} query={query} />;
    }
    return (
        <Screen header={header} onRefresh={query.refetch}>
            <StaleDataNotice query={query} />
            {group ? (
                <JoinedGroupDetail group={group} />
            ) : (
                <QueryFallback query={query} />
            )}
        </Screen>
    );
}
