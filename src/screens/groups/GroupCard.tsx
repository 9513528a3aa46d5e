import type { GroupDto } from '@/src/api/generated/client';
import { CHECK_IN_STATUS_STYLES } from '@/src/components/status-styles';
import { Card } from '@/src/components/ui/Card';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { StatusChip } from '@/src/components/ui/StatusChip';
import { listStatusCounts } from '@/src/features/groups/members';
import { CARD_PADDING } from '@/src/styles/metrics';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

export function GroupCard({ group }: { group: GroupDto }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOwner = group.role === 'owner';
    const members = t('groups.memberCount', { count: group.memberCount });
    const name = group.membership.displayName;

    function openGroup(): void {
        navigation.navigate('GroupDetail', { groupId: group.id });
    }

    return (
        <Card>
            <ListRow
                leading={
                    <IconTile
                        icon={isOwner ? 'people' : 'home'}
                        tone={isOwner ? 'primary' : 'info'}
                    />
                }
                title={group.name}
                subtitle={
                    isOwner ? members : t('groups.shownAs', { members, name })
                }
                onPress={openGroup}
            />
            {group.statusCounts && group.memberCount > 0 && (
                // Extends the row's touch area without adding a second control.
                <Pressable
                    accessible={false}
                    tabIndex={-1}
                    onPress={openGroup}
                    style={styles.chips}
                >
                    {listStatusCounts(group.statusCounts).map(
                        ({ status, memberCount }) => (
                            <StatusChip
                                key={status}
                                {...CHECK_IN_STATUS_STYLES[status]}
                                label={t('groups.statusCount', {
                                    total: memberCount,
                                    status: t(`status.${status}`),
                                })}
                            />
                        ),
                    )}
                </Pressable>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    chips: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: 6,
        paddingHorizontal: CARD_PADDING,
        paddingBottom: CARD_PADDING,
    },
});
