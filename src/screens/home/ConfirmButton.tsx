import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { submitButtonCheckIn } from '@/src/features/check-in/check-in-queue';
import {
    useCheckInProgress,
    type CheckInProgress,
} from '@/src/features/check-in/use-check-in-progress';
import { radii, shadows } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import * as Haptics from 'expo-haptics';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
    AccessibilityInfo,
    ActivityIndicator,
    StyleSheet,
    View,
} from 'react-native';
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { CheckMark } from './CheckMark';

const LABEL_KEYS = {
    idle: 'home.confirm',
    sending: 'home.sending',
    queued: 'home.notSent',
    recorded: 'home.confirmed',
} as const;

interface ProgressIconProps {
    progress: CheckInProgress;
    size: number;
}

function ProgressIcon({ progress, size }: ProgressIconProps): ReactElement {
    const colors = useColors();
    if (progress === 'sending') {
        return (
            <ActivityIndicator
                aria-hidden
                size='large'
                color={colors.onPrimary}
            />
        );
    }
    if (progress === 'queued') {
        return <Icon name='cloud-offline' color='onPrimary' size={size} />;
    }
    return <CheckMark size={size} isAnimated={progress === 'recorded'} />;
}

/** Responds to the tap at once, but signals success only once it is recorded. */
export function ConfirmButton({
    diameter,
}: {
    diameter: number;
}): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const progress = useCheckInProgress();
    const rippleProgress = useSharedValue(1);
    const rippleStyle = useAnimatedStyle(() => ({
        opacity: 0.45 * (1 - rippleProgress.get()),
        transform: [{ scale: 1 + 0.35 * rippleProgress.get() }],
    }));

    useEffect(() => {
        if (progress === 'recorded') {
            void Haptics.notificationAsync(
                Haptics.NotificationFeedbackType.Success,
            );
            AccessibilityInfo.announceForAccessibility(t('home.confirmed'));
        }
    }, [progress, t]);

    function handlePress(): void {
        void submitButtonCheckIn();
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
        rippleProgress.set(0);
        rippleProgress.set(
            withTiming(1, { duration: 700, easing: Easing.out(Easing.quad) }),
        );
    }

    return (
        <Touchable
            label={t('home.confirm')}
            accessibilityHint={t('home.confirmHint')}
            onPress={handlePress}
            style={[styles.button, { width: diameter, height: diameter }]}
        >
            <Animated.View
                style={[
                    styles.ripple,
                    { backgroundColor: colors.ring },
                    rippleStyle,
                ]}
            />
            <LinearGradient
                colors={[colors.confirmStart, colors.confirmEnd]}
                style={styles.face}
            >
                <View style={[styles.iconArea, { height: diameter * 0.3 }]}>
                    <ProgressIcon progress={progress} size={diameter * 0.25} />
                </View>
                <Text
                    variant='title'
                    color='onPrimary'
                    maxFontSizeMultiplier={1}
                    style={{
                        fontSize: diameter * 0.148,
                        lineHeight: diameter * 0.2,
                    }}
                >
                    {t(LABEL_KEYS[progress])}
                </Text>
            </LinearGradient>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: radii.pill, boxShadow: shadows.primary },
    ripple: {
        position: 'absolute',
        inset: 0,
        borderRadius: radii.pill,
        pointerEvents: 'none',
    },
    face: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
    iconArea: { justifyContent: 'center' },
});
