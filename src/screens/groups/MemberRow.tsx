import type { MemberDto } from '@/src/api/generated/client';
import { CHECK_IN_STATUS_STYLES } from '@/src/components/status-styles';
import { Avatar } from '@/src/components/ui/Avatar';
import { ListRow } from '@/src/components/ui/ListRow';
import { getMemberDisplayStatus } from '@/src/features/groups/members';
import { useDateTimeFormatter } from '@/src/features/time/use-date-time-formatter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface MemberRowProps {
    member: MemberDto;
    onPress?: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
    const { t } = useTranslation();
    const formatDateTime = useDateTimeFormatter();
    const { displayName, lastCheckInAt } = member;
    const status = getMemberDisplayStatus(member);

    return (
        <ListRow
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={
                lastCheckInAt
                    ? t('groupDetail.confirmedAt', {
                          time: formatDateTime(lastCheckInAt),
                      })
                    : t('groupDetail.noCheckIn')
            }
            chip={{
                label: t(`status.${status}`),
                ...CHECK_IN_STATUS_STYLES[status],
            }}
            trailingIcon={null}
            onPress={onPress}
        />
    );
}
