import type { Tone } from '@/src/styles/colors';
import { GAP, GUTTER, MAX_CONTENT_WIDTH, radii } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import { LIMITED_FONT_SCALE } from '@/src/styles/typography';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
    KeyboardAvoidingView,
    Modal,
    Pressable,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native';
import {
    GestureDetector,
    GestureHandlerRootView,
    usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './DoubleTapGuard';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const ENTRY_OFFSET = 120;
const ENTRY_TIMING = { duration: 220 };
const DISMISS_DRAG_DISTANCE = 80;

interface BottomSheetProps {
    icon: IconName;
    tone: Tone;
    title: string;
    message?: string;
    /** Called for the backdrop, a drag and Android back. Omit to block them. */
    onDismiss?: () => void;
    /** Keeps an accidental tap outside the sheet from closing it. */
    ignoresBackdropPress?: boolean;
    children: ReactNode;
}

/** Visible while mounted. Its children must include a button that closes it. */
export function BottomSheet({
    icon,
    tone,
    title,
    message,
    onDismiss,
    ignoresBackdropPress = false,
    children,
}: BottomSheetProps): ReactElement {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const offsetY = useSharedValue(ENTRY_OFFSET);
    const offsetStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: offsetY.get() }],
    }));
    const backdropOpacity = useSharedValue(0);
    const dragGesture = usePanGesture({
        runOnJS: true,
        onUpdate: (event) => offsetY.set(Math.max(0, event.translationY)),
        onDeactivate: (event) => {
            offsetY.set(withTiming(0));
            if (event.translationY > DISMISS_DRAG_DISTANCE) {
                onDismiss?.();
            }
        },
    });

    useEffect(() => {
        offsetY.set(withTiming(0, ENTRY_TIMING));
        backdropOpacity.set(withTiming(1, ENTRY_TIMING));
    }, [offsetY, backdropOpacity]);

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            // iOS drops a modal that is presented while another animates out.
            animationType='none'
            onRequestClose={() => onDismiss?.()}
        >
            <GestureHandlerRootView style={styles.root}>
                <Animated.View
                    style={[
                        StyleSheet.absoluteFill,
                        {
                            backgroundColor: colors.backdrop,
                            opacity: backdropOpacity,
                        },
                    ]}
                />
                <KeyboardAvoidingView behavior='padding' style={styles.root}>
                    <Pressable
                        aria-hidden
                        accessible={false}
                        focusable={false}
                        onPress={ignoresBackdropPress ? undefined : onDismiss}
                        style={{ flexGrow: 1, minHeight: insets.top + GAP }}
                    />
                    <Animated.View
                        onAccessibilityEscape={onDismiss}
                        style={[
                            styles.sheet,
                            { backgroundColor: colors.surface },
                            offsetStyle,
                        ]}
                    >
                        <GestureDetector gesture={dragGesture}>
                            <View collapsable={false} style={styles.dragArea}>
                                <View
                                    style={[
                                        styles.handle,
                                        { backgroundColor: colors.inputBorder },
                                    ]}
                                />
                            </View>
                        </GestureDetector>
                        <ScrollView
                            bounces={false}
                            keyboardShouldPersistTaps='handled'
                            contentContainerStyle={[
                                styles.content,
                                { paddingBottom: insets.bottom + GUTTER },
                            ]}
                        >
                            <View style={styles.header}>
                                <IconTile icon={icon} tone={tone} />
                                <Text
                                    role='heading'
                                    variant='figure'
                                    maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                                >
                                    {title}
                                </Text>
                            </View>
                            {message !== undefined && (
                                <Text
                                    color='textSecondary'
                                    style={styles.message}
                                >
                                    {message}
                                </Text>
                            )}
                            {children}
                        </ScrollView>
                    </Animated.View>
                </KeyboardAvoidingView>
                <DoubleTapGuard />
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
    sheet: {
        flexShrink: 1,
        alignSelf: 'center',
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
    },
    dragArea: { height: 32, alignItems: 'center', paddingTop: 10 },
    handle: { width: 40, height: 5, borderRadius: radii.pill, opacity: 0.5 },
    content: { gap: GAP, paddingHorizontal: GUTTER },
    message: { marginBottom: 4 },
    header: { flexDirection: 'row', alignItems: 'center', gap: GAP },
});
