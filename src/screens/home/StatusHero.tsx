import { CHECK_IN_STATUS_STYLES } from '@/src/components/status-styles';
import { Heading } from '@/src/components/ui/Heading';
import { HeroCard } from '@/src/components/ui/HeroCard';
import { StatusChip } from '@/src/components/ui/StatusChip';
import { Text } from '@/src/components/ui/Text';
import type { CheckInStatus } from '@/src/features/check-in/check-in-status';
import { useCheckInStatus } from '@/src/features/check-in/use-check-in-status';
import { useDateTimeFormatter } from '@/src/features/time/use-date-time-formatter';
import type { User } from '@/src/features/user/user-cache';
import type { ColorName } from '@/src/styles/colors';
import { useColors } from '@/src/styles/theme';
import { LIMITED_FONT_SCALE } from '@/src/styles/typography';
import { useIsShortScreen } from '@/src/styles/use-is-short-screen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CycleFigures } from './CycleFigures';

const HERO_COLORS: Record<CheckInStatus, ColorName> = {
    not_started: 'hero',
    paused: 'heroPaused',
    ok: 'hero',
    reminding: 'hero',
    overdue: 'heroOverdue',
    alerted: 'heroAlerted',
    emergency: 'heroAlerted',
};

function HeroCaption({ children }: { children: string }): ReactElement {
    return (
        <Text
            variant='caption'
            color='onHeroSecondary'
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
            {children}
        </Text>
    );
}

interface HeroDetailProps {
    user: User;
    status: CheckInStatus;
}

function HeroDetail({ user, status }: HeroDetailProps): ReactElement | null {
    const { t } = useTranslation();
    const formatDateTime = useDateTimeFormatter();
    const { cycleHours, deadlineAt, lastAlert, lastCheckInAt, resumeAt } = user;

    if (status === 'emergency' && lastAlert) {
        const time = formatDateTime(lastAlert.openedAt);
        return <HeroCaption>{t('home.helpRequestedAt', { time })}</HeroCaption>;
    }
    if (status === 'paused') {
        return (
            <HeroCaption>
                {resumeAt
                    ? t('home.pausedUntilTime', {
                          time: formatDateTime(resumeAt),
                      })
                    : t('home.pausedUntilConfirm')}
            </HeroCaption>
        );
    }
    if (deadlineAt && lastCheckInAt) {
        return (
            <CycleFigures
                deadlineAt={deadlineAt}
                lastCheckInAt={lastCheckInAt}
            />
        );
    }
    return (
        <HeroCaption>
            {t('home.startMessage', { count: cycleHours })}
        </HeroCaption>
    );
}

export function StatusHero({ user }: { user: User }): ReactElement {
    const { t } = useTranslation();
    const formatDateTime = useDateTimeFormatter();
    const isShortScreen = useIsShortScreen();
    const status = useCheckInStatus(user);
    const color = HERO_COLORS[status];
    const time = user.deadlineAt ? formatDateTime(user.deadlineAt) : '';

    return (
        <HeroCard color={color} style={isShortScreen && styles.shortCard}>
            <StatusChip
                label={t(`status.${status}`)}
                icon={CHECK_IN_STATUS_STYLES[status].icon}
                tone={
                    status === 'reminding'
                        ? { content: 'heroOverdue', fill: 'heroWarningChip' }
                        : { content: color, fill: 'onHero' }
                }
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            />
            <Heading
                variant={isShortScreen ? 'figure' : 'title'}
                color='onHero'
                highlightColor={
                    color === 'hero' ? 'heroHighlight' : 'heroUrgentHighlight'
                }
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
                {t(`home.titles.${status}`, { time })}
            </Heading>
            <HeroDetail user={user} status={status} />
        </HeroCard>
    );
}

/** Stands in for the status until the first response arrives. */
export function UnknownStatusHero({
    hasFailed,
}: {
    hasFailed: boolean;
}): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    return (
        <HeroCard color='heroPaused' style={styles.unknownCard}>
            {!hasFailed && (
                <ActivityIndicator
                    aria-hidden
                    color={colors.onHero}
                    style={styles.spinner}
                />
            )}
            <Heading color='onHero' variant='figure'>
                {t(hasFailed ? 'home.unknownTitle' : 'common.loading')}
            </Heading>
            {hasFailed && <HeroCaption>{t('home.unknownMessage')}</HeroCaption>}
        </HeroCard>
    );
}

const styles = StyleSheet.create({
    shortCard: { gap: 6, paddingHorizontal: 16, paddingVertical: 12 },
    spinner: { alignSelf: 'flex-start' },
    unknownCard: { minHeight: 156, justifyContent: 'center' },
});
