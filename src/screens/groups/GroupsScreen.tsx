import type { GroupDto } from '@/src/api/generated/client';
import { QueryFallback } from '@/src/components/state/QueryFallback';
import { StaleDataNotice } from '@/src/components/state/StaleDataNotice';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Heading } from '@/src/components/ui/Heading';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { Screen } from '@/src/components/ui/Screen';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import { Spacer } from '@/src/components/ui/Spacer';
import { useGroupsQuery } from '@/src/features/groups/group-queries';
import { useProfileNavigation } from '@/src/navigation/use-profile-navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupCard } from './GroupCard';

interface GroupSectionProps {
    title: string;
    groups: GroupDto[];
}

function GroupSection({ title, groups }: GroupSectionProps): ReactElement {
    return (
        <>
            {groups.length > 0 && <SectionLabel>{title}</SectionLabel>}
            {groups.map((group) => (
                <GroupCard key={group.id} group={group} />
            ))}
        </>
    );
}

function GroupList({ groups }: { groups: GroupDto[] }): ReactElement {
    const { t } = useTranslation();
    const navigateWithProfile = useProfileNavigation();
    const createButton = (
        <Button
            icon='add'
            label={t('groups.create')}
            onPress={() => navigateWithProfile('CreateGroup')}
        />
    );

    if (groups.length === 0) {
        return (
            <EmptyState
                icon='people'
                title={t('groups.emptyTitle')}
                message={t('groups.emptyMessage')}
            >
                {createButton}
                <Button
                    variant='secondary'
                    icon='key-outline'
                    label={t('groups.join')}
                    onPress={() => navigateWithProfile('JoinGroup')}
                />
            </EmptyState>
        );
    }
    return (
        <>
            <GroupSection
                title={t('groups.owned')}
                groups={groups.filter(({ role }) => role === 'owner')}
            />
            <GroupSection
                title={t('groups.joined')}
                groups={groups.filter(({ role }) => role === 'member')}
            />
            <Spacer />
            <Card>
                <ListRow
                    leading={<IconTile icon='key' tone='info' />}
                    title={t('groups.join')}
                    subtitle={t('groups.joinSubtitle')}
                    onPress={() => navigateWithProfile('JoinGroup')}
                />
            </Card>
            {createButton}
        </>
    );
}

export function GroupsScreen(): ReactElement {
    const { t } = useTranslation();
    const query = useGroupsQuery();
    return (
        <Screen onRefresh={query.refetch}>
            <Heading>{t('tabs.Groups')}</Heading>
            <StaleDataNotice query={query} />
            {query.data ? (
                <GroupList groups={query.data} />
            ) : (
                <QueryFallback query={query} />
            )}
        </Screen>
    );
}
