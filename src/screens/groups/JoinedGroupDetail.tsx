import type { GroupDto } from '@/src/api/generated/client';
import { Avatar } from '@/src/components/ui/Avatar';
import { Card } from '@/src/components/ui/Card';
import { Divider } from '@/src/components/ui/Divider';
import { ListRow } from '@/src/components/ui/ListRow';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import { changeDisplayName } from '@/src/features/groups/group-actions';
import { buildOwnMember } from '@/src/features/groups/members';
import { useUserQuery } from '@/src/features/user/use-user-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupExitRow } from './GroupExitRow';
import { GroupHero } from './GroupHero';
import { PrivacyNotice, RelativesOnlyNotice } from './GroupNotices';
import { MemberRow } from './MemberRow';
import { RenameRow } from './RenameRow';

export function JoinedGroupDetail({
    group,
}: {
    group: GroupDto;
}): ReactElement {
    const { t } = useTranslation();
    const user = useUserQuery().data;
    const { ownerName, membership } = group;

    return (
        <>
            <GroupHero group={group} />
            <Card>
                <ListRow
                    leading={<Avatar name={ownerName} />}
                    title={ownerName}
                    subtitle={t('groupDetail.ownerRole')}
                />
            </Card>
            <SectionLabel>{t('groupDetail.ownerView')}</SectionLabel>
            {user && (
                <Card>
                    <MemberRow member={buildOwnMember(user, membership)} />
                </Card>
            )}
            <PrivacyNotice />
            <RelativesOnlyNotice role='member' />
            <Card>
                <RenameRow
                    title={t('groupDetail.changeName')}
                    fieldLabel={t('groupDetail.displayName')}
                    currentName={membership.displayName}
                    onSave={(name) => changeDisplayName(membership.id, name)}
                />
                <Divider />
                <GroupExitRow group={group} />
            </Card>
        </>
    );
}
