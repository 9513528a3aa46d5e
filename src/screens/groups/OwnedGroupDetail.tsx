import type { GroupDetailDto, MemberDto } from '@/src/api/generated/client';
import { StaleDataNotice } from '@/src/components/state/StaleDataNotice';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Icon } from '@/src/components/ui/Icon';
import { ScreenFrame } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';
import { TextField } from '@/src/components/ui/TextField';
import { useRefreshControl } from '@/src/components/ui/use-refresh-control';
import { requestInvite } from '@/src/features/groups/group-actions';
import { filterMembers } from '@/src/features/groups/members';
import { showErrorToast } from '@/src/lib/toast';
import { GAP, GUTTER } from '@/src/styles/metrics';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { CardSegment } from './CardSegment';
import { GroupHero } from './GroupHero';
import { RelativesOnlyNotice } from './GroupNotices';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';
import { OwnerActions } from './OwnerActions';

const MIN_SEARCHABLE_MEMBER_COUNT = 8;

interface OwnedGroupDetailProps {
    header: ReactNode;
    group: GroupDetailDto;
    query: UseQueryResult;
}

export function OwnedGroupDetail({
    header,
    group,
    query,
}: OwnedGroupDetailProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const refreshControl = useRefreshControl(query.refetch);
    const [searchText, setSearchText] = useState('');
    const [selectedMember, setSelectedMember] = useState<MemberDto>();
    const members = filterMembers(group.members ?? [], searchText);
    const isSearchable =
        group.memberCount >= MIN_SEARCHABLE_MEMBER_COUNT || searchText !== '';

    async function openInvite(): Promise<void> {
        navigation.navigate('Invite', {
            groupId: group.id,
            groupName: group.name,
            invite: await requestInvite(group.id),
        });
    }

    const listHeader = (
        <View style={styles.listHeader}>
            <GroupHero group={group} />
            <StaleDataNotice query={query} />
            {isSearchable && (
                <TextField
                    isLabelHidden
                    label={t('groupDetail.search')}
                    placeholder={t('groupDetail.search')}
                    leading={<Icon name='search' color='textSecondary' />}
                    returnKeyType='search'
                    clearButtonMode='always'
                    value={searchText}
                    onChangeText={setSearchText}
                />
            )}
        </View>
    );

    const emptyList = isSearchable ? (
        <Text color='textSecondary' isCentered style={styles.noMatch}>
            {t('groupDetail.noMatch')}
        </Text>
    ) : (
        <EmptyState
            icon='person-add'
            title={t('groupDetail.emptyTitle')}
            message={t('groupDetail.emptyMessage')}
        />
    );

    return (
        <ScreenFrame
            header={header}
            footer={
                <Button
                    icon='person-add'
                    label={t('groupDetail.invite')}
                    onPress={() => openInvite().catch(showErrorToast)}
                />
            }
        >
            <FlatList
                data={members}
                // Android closes a footer's sheet when it detaches the footer.
                removeClippedSubviews={false}
                keyExtractor={({ id }) => id}
                keyboardShouldPersistTaps='handled'
                refreshControl={refreshControl}
                contentContainerStyle={styles.list}
                ListHeaderComponent={listHeader}
                ListEmptyComponent={emptyList}
                ListFooterComponent={
                    <View style={styles.listFooter}>
                        <RelativesOnlyNotice role='owner' />
                        <OwnerActions group={group} />
                    </View>
                }
                renderItem={({ item, index }) => (
                    <CardSegment
                        isFirst={index === 0}
                        isLast={index === members.length - 1}
                    >
                        <MemberRow
                            member={item}
                            onPress={() => setSelectedMember(item)}
                        />
                    </CardSegment>
                )}
            />
            {selectedMember && (
                <MemberSheet
                    member={selectedMember}
                    onClose={() => setSelectedMember(undefined)}
                />
            )}
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: GUTTER },
    listHeader: { gap: GAP, paddingBottom: GAP },
    listFooter: { gap: GAP, paddingVertical: GAP },
    noMatch: { paddingVertical: 32 },
});
