import { Text } from '@/src/components/ui/Text';
import {
    formatClockTime,
    formatDuration,
    formatShortDate,
} from '@/src/features/time/format-time';
import { useServerTime } from '@/src/features/time/use-server-time';
import { addOpacity } from '@/src/styles/colors';
import { useColors } from '@/src/styles/theme';
import { LIMITED_FONT_SCALE } from '@/src/styles/typography';
import { useIsShortScreen } from '@/src/styles/use-is-short-screen';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface FigureProps {
    label: string;
    value: string;
    spokenValue?: string;
}

function Figure({
    label,
    value,
    spokenValue = value,
}: FigureProps): ReactElement {
    const isShortScreen = useIsShortScreen();
    return (
        <View
            accessible
            aria-label={`${label}, ${spokenValue}`}
            style={styles.figure}
        >
            <Text
                variant='caption'
                color='onHeroSecondary'
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
                {label}
            </Text>
            <Text
                variant={isShortScreen ? 'bodyBold' : 'figure'}
                color='onHero'
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                style={styles.value}
            >
                {value}
            </Text>
        </View>
    );
}

/** The only component that re-renders each second. */
function Countdown({ deadlineAt }: { deadlineAt: string }): ReactElement {
    const { t } = useTranslation();
    const remainingSeconds = useServerTime((nowMs) =>
        Math.floor((Date.parse(deadlineAt) - nowMs) / 1000),
    );
    const seconds = Math.abs(remainingSeconds);

    return (
        <Figure
            label={t(remainingSeconds < 0 ? 'home.overdueBy' : 'home.timeLeft')}
            value={formatDuration(seconds)}
            // Without seconds, so that a screen reader does not repeat it.
            spokenValue={t('home.spokenDuration', {
                hours: Math.floor(seconds / 3600),
                minutes: Math.floor(seconds / 60) % 60,
            })}
        />
    );
}

interface CycleFiguresProps {
    deadlineAt: string;
    lastCheckInAt: string;
}

export function CycleFigures({
    deadlineAt,
    lastCheckInAt,
}: CycleFiguresProps): ReactElement {
    const { t } = useTranslation();
    const borderTopColor = addOpacity(useColors().onHero, 0.2);
    const isToday = useServerTime((nowMs) => isSameDay(lastCheckInAt, nowMs));

    return (
        <View style={[styles.row, { borderTopColor }]}>
            <Countdown deadlineAt={deadlineAt} />
            <Figure
                label={
                    isToday
                        ? t('home.lastCheckIn')
                        : t('home.lastCheckInOn', {
                              date: formatShortDate(lastCheckInAt),
                          })
                }
                value={formatClockTime(lastCheckInAt)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        gap: 8,
        marginTop: 2,
        paddingTop: 8,
        borderTopWidth: 1,
    },
    figure: { flexGrow: 1, flexShrink: 1, minWidth: '42%' },
    value: { fontVariant: ['tabular-nums'] },
});
