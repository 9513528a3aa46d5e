import { Card } from '@/src/components/ui/Card';
import type { IconName } from '@/src/components/ui/Icon';
import { IconTile } from '@/src/components/ui/IconTile';
import { Text } from '@/src/components/ui/Text';
import { addOpacity, type Tone } from '@/src/styles/colors';
import { radii, shadows } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const SIZE = 280;
const ORBIT_RADII = [98, 132];

interface FeatureTagProps {
    icon: IconName;
    tone: Tone;
    label: string;
    position: ViewStyle;
}

function FeatureTag({
    icon,
    tone,
    label,
    position,
}: FeatureTagProps): ReactElement {
    return (
        <Card style={[styles.tag, position]}>
            <IconTile icon={icon} tone={tone} size={38} />
            <Text variant='captionBold' maxFontSizeMultiplier={1}>
                {label}
            </Text>
        </Card>
    );
}

export function WelcomeDisc({ diameter }: { diameter: number }): ReactElement {
    const colors = useColors();
    return (
        <LinearGradient
            colors={[colors.confirmStart, colors.confirmEnd]}
            style={[styles.disc, { width: diameter, height: diameter }]}
        >
            <Image
                source={require('@/assets/images/adaptive-icon-monochrome.png')}
                tintColor={colors.onPrimary}
                style={{ width: diameter * 1.15, height: diameter * 1.15 }}
            />
        </LinearGradient>
    );
}

export function WelcomeIllustration(): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    return (
        <View aria-hidden style={styles.container}>
            <Svg width={SIZE} height={SIZE} style={styles.orbits}>
                {ORBIT_RADII.map((radius) => (
                    <Circle
                        key={radius}
                        cx={SIZE / 2}
                        cy={SIZE / 2}
                        r={radius}
                        fill='none'
                        stroke={addOpacity(colors.primary, 0.22)}
                        strokeWidth={1.5}
                        strokeDasharray='6 8'
                    />
                ))}
            </Svg>
            <WelcomeDisc diameter={128} />
            <FeatureTag
                icon='finger-print'
                tone='primary'
                label={t('signIn.oneTap')}
                position={{ top: 0, left: 0 }}
            />
            <FeatureTag
                icon='alarm'
                tone='warning'
                label={t('signIn.reminders')}
                position={{ top: 26, right: 0 }}
            />
            <FeatureTag
                icon='chatbubble-ellipses'
                tone='info'
                label={t('signIn.familyText')}
                position={{ bottom: 0, left: 40 }}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        width: '100%',
        maxWidth: 340,
        height: SIZE,
    },
    orbits: { position: 'absolute' },
    disc: {
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        boxShadow: shadows.primary,
    },
    tag: {
        position: 'absolute',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        padding: 6,
        paddingRight: 12,
        borderRadius: radii.button,
    },
});
