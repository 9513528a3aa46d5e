import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { formatLongDate } from '@/src/features/time/format-time';
import { useServerTime } from '@/src/features/time/use-server-time';
import { BORDER_WIDTH, radii } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import { LIMITED_FONT_SCALE } from '@/src/styles/typography';
import { startOfHour } from 'date-fns/startOfHour';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
    if (hour < 4 || hour >= 18) {
        return 'evening';
    }
    return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader({
    onGetHelp,
}: {
    onGetHelp: () => void;
}): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const hourStart = new Date(
        useServerTime((nowMs) => startOfHour(nowMs).getTime()),
    );

    return (
        <View style={styles.header}>
            {/* The greeting is decorative, so it leaves the space to Confirm. */}
            <View style={styles.greeting}>
                <Text
                    variant='caption'
                    color='textSecondary'
                    numberOfLines={1}
                    maxFontSizeMultiplier={1}
                >
                    {formatLongDate(hourStart)}
                </Text>
                <Text
                    variant='heading'
                    numberOfLines={1}
                    maxFontSizeMultiplier={1}
                >
                    {t(`home.greeting.${getDayPeriod(hourStart.getHours())}`)}
                </Text>
            </View>
            <Touchable
                label={t('emergency.title')}
                onPress={onGetHelp}
                style={[
                    styles.helpButton,
                    {
                        backgroundColor: colors.surface,
                        borderColor: colors.border,
                    },
                ]}
            >
                <Icon name='alert-circle' color='danger' size={22} />
                <Text
                    variant='captionBold'
                    color='danger'
                    maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                >
                    {t('emergency.title')}
                </Text>
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center' },
    greeting: { flex: 1 },
    helpButton: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 11,
        borderRadius: radii.button,
        borderWidth: BORDER_WIDTH,
    },
});
