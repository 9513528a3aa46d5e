import type { InvitePreviewDto } from '@/src/api/generated/client';
import { Avatar } from '@/src/components/ui/Avatar';
import { Card } from '@/src/components/ui/Card';
import { HeroCard } from '@/src/components/ui/HeroCard';
import { ListRow } from '@/src/components/ui/ListRow';
import { Text } from '@/src/components/ui/Text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function InvitePreviewCard({
    groupName,
    inviterName,
    memberCount,
}: InvitePreviewDto): ReactElement {
    const { t } = useTranslation();
    return (
        <Card>
            <HeroCard
                style={{ gap: 0, paddingHorizontal: 16, borderRadius: 0 }}
            >
                <Text role='heading' variant='heading' color='onHero'>
                    {groupName}
                </Text>
                <Text variant='caption' color='onHeroSecondary'>
                    {t('groups.memberCount', { count: memberCount })}
                </Text>
            </HeroCard>
            <ListRow
                leading={<Avatar name={inviterName} />}
                title={inviterName}
                subtitle={t('joinGroup.invitedYou')}
            />
        </Card>
    );
}
