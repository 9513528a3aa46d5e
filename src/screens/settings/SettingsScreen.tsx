import { QueryFallback } from '@/src/components/state/QueryFallback';
import { StaleDataNotice } from '@/src/components/state/StaleDataNotice';
import { Card } from '@/src/components/ui/Card';
import { Divider } from '@/src/components/ui/Divider';
import { Heading } from '@/src/components/ui/Heading';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { Screen } from '@/src/components/ui/Screen';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import { useUserQuery } from '@/src/features/user/use-user-query';
import type { User } from '@/src/features/user/user-cache';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CycleSlider } from './CycleSlider';
import { NotificationsRow } from './NotificationsRow';
import { PauseRow } from './PauseRow';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';
import { SleepHoursRow } from './SleepHoursRow';
import { ThemeControl } from './ThemeControl';

function SettingsSections({ user }: { user: User }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <>
            <ProfileCard user={user} />

            <SectionLabel>{t('settings.checkIn')}</SectionLabel>
            <Card>
                <CycleSlider savedHours={user.cycleHours} />
                <Divider />
                <SleepHoursRow user={user} />
                <Divider />
                <PauseRow user={user} />
                <Divider />
                <NotificationsRow />
            </Card>

            <SectionLabel>{t('settings.theme')}</SectionLabel>
            <ThemeControl />

            <SectionLabel>{t('settings.account')}</SectionLabel>
            <Card>
                <SignOutRow user={user} />
                <Divider />
                <ListRow
                    leading={<IconTile icon='trash' tone='danger' size={38} />}
                    title={t('deleteAccount.title')}
                    titleColor='danger'
                    onPress={() => navigation.navigate('DeleteAccount')}
                />
            </Card>
        </>
    );
}

export function SettingsScreen(): ReactElement {
    const { t } = useTranslation();
    const query = useUserQuery();
    return (
        <Screen onRefresh={query.refetch}>
            <Heading>{t('tabs.Settings')}</Heading>
            <StaleDataNotice query={query} />
            {query.data ? (
                <SettingsSections user={query.data} />
            ) : (
                <QueryFallback query={query} />
            )}
        </Screen>
    );
}
