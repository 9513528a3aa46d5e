import type { GroupDto } from '@/src/api/generated/client';
import { ConfirmSheet } from '@/src/components/ConfirmSheet';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { leaveGroup, removeGroup } from '@/src/features/groups/group-actions';
import { showToast } from '@/src/lib/toast';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const EXIT_ACTIONS = {
    owner: { icon: 'trash', textKey: 'delete', exitGroup: removeGroup },
    member: { icon: 'exit', textKey: 'leave', exitGroup: leaveGroup },
} as const;

/** Deletes the group for its owner, and leaves it for a member. */
export function GroupExitRow({ group }: { group: GroupDto }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { name, role } = group;
    const { icon, textKey, exitGroup } = EXIT_ACTIONS[role];

    async function confirmExit(): Promise<void> {
        await exitGroup(group);
        showToast('success', t(`groupDetail.${textKey}.done`, { name }));
        navigation.goBack();
    }

    return (
        <>
            <ListRow
                leading={<IconTile icon={icon} tone='danger' size={38} />}
                title={t(`groupDetail.${textKey}.action`)}
                titleColor='danger'
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <ConfirmSheet
                    icon={icon}
                    title={t(`groupDetail.${textKey}.title`, { name })}
                    message={t(`groupDetail.${textKey}.message`)}
                    confirmLabel={t(`groupDetail.${textKey}.confirm`)}
                    onConfirm={confirmExit}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
