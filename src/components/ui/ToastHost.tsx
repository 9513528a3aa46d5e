import type { ToastAction, ToastType } from '@/src/lib/toast';
import { addOpacity, type Tone } from '@/src/styles/colors';
import {
    BORDER_WIDTH,
    GAP,
    MAX_CONTENT_WIDTH,
    radii,
    shadows,
} from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import { LIMITED_FONT_SCALE } from '@/src/styles/typography';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VISIBILITY_TIME_MS = 6000;

interface ToastCardProps {
    tone: Tone;
    icon: IconName;
    message: string | undefined;
    action: ToastAction | undefined;
    isVisible: boolean;
}

function ToastCard({
    tone,
    icon,
    message,
    action,
    isVisible,
}: ToastCardProps): ReactElement {
    const colors = useColors();
    return (
        <View
            aria-hidden={!isVisible}
            style={[
                styles.card,
                {
                    backgroundColor: colors[`${tone}Tint`],
                    borderColor: addOpacity(colors[tone], 0.4),
                },
            ]}
        >
            <Circle diameter={32} fill={colors[tone]}>
                <Icon name={icon} color={`${tone}Tint`} />
            </Circle>
            <Text
                variant='captionBold'
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                style={styles.message}
            >
                {message}
            </Text>
            {action && (
                <Touchable
                    label={action.label}
                    style={styles.action}
                    onPress={() => {
                        Toast.hide();
                        action.onPress();
                    }}
                >
                    <Text
                        variant='bodyBold'
                        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                        color={tone}
                    >
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}

function createToastRenderer(tone: Tone, icon: IconName): ToastConfig[string] {
    return function renderToast({ text1, props, isVisible }) {
        return (
            <ToastCard
                tone={tone}
                icon={icon}
                message={text1}
                action={props.action}
                isVisible={isVisible}
            />
        );
    };
}

const toastConfig: Record<ToastType, ToastConfig[string]> = {
    success: createToastRenderer('success', 'checkmark'),
    info: createToastRenderer('info', 'information'),
    error: createToastRenderer('danger', 'alert'),
};

export function ToastHost(): ReactElement {
    const insets = useSafeAreaInsets();
    return (
        <Toast
            config={toastConfig}
            topOffset={insets.top + 8}
            visibilityTime={VISIBILITY_TIME_MS}
        />
    );
}

const styles = StyleSheet.create({
    card: {
        width: '92%',
        maxWidth: MAX_CONTENT_WIDTH,
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP,
        padding: GAP,
        borderRadius: radii.button,
        borderWidth: BORDER_WIDTH,
        boxShadow: shadows.raised,
    },
    message: { flex: 1 },
    action: { maxWidth: '40%', justifyContent: 'center', paddingHorizontal: 4 },
});
