import type { GroupDto, StatusCountsDto } from '@/src/api/generated/client';
import { HeroCard } from '@/src/components/ui/HeroCard';
import { StatusChip } from '@/src/components/ui/StatusChip';
import { Text } from '@/src/components/ui/Text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

function AttentionChip({ alerted, overdue }: StatusCountsDto): ReactElement {
    const { t } = useTranslation();
    const count = alerted + overdue;
    return count > 0 ? (
        <StatusChip
            icon='warning'
            tone={{ content: 'heroAlerted', fill: 'onHero' }}
            label={t('groupDetail.needAttention', { count })}
        />
    ) : (
        <StatusChip
            icon='checkmark-circle'
            tone={{ content: 'hero', fill: 'onHero' }}
            label={t('groupDetail.nobodyOverdue')}
        />
    );
}

export function GroupHero({
    group: { name, memberCount, statusCounts },
}: {
    group: GroupDto;
}): ReactElement {
    const { t } = useTranslation();
    return (
        <HeroCard>
            <Text
                variant='caption'
                color='onHeroSecondary'
                style={{ marginBottom: -6 }}
            >
                {t('groups.memberCount', { count: memberCount })}
            </Text>
            <Text role='heading' variant='title' color='onHero'>
                {name}
            </Text>
            {statusCounts && memberCount > 0 && (
                <AttentionChip {...statusCounts} />
            )}
        </HeroCard>
    );
}
