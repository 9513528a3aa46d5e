import type { GroupDto } from '@/src/api/generated/client';
import { Card } from '@/src/components/ui/Card';
import { Divider } from '@/src/components/ui/Divider';
import { renameGroup } from '@/src/features/groups/group-actions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupExitRow } from './GroupExitRow';
import { RenameRow } from './RenameRow';

export function OwnerActions({ group }: { group: GroupDto }): ReactElement {
    const { t } = useTranslation();
    return (
        <Card>
            <RenameRow
                title={t('groupDetail.rename')}
                fieldLabel={t('groups.nameLabel')}
                currentName={group.name}
                onSave={(name) => renameGroup(group.id, name)}
            />
            <Divider />
            <GroupExitRow group={group} />
        </Card>
    );
}
