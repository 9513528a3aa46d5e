import { GAP, GUTTER, MAX_CONTENT_WIDTH } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import {
    KeyboardAvoidingView,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from './use-refresh-control';

interface ScreenFrameProps {
    /** Pinned above the content. */
    header?: ReactNode;
    /** Pinned below the content and above the keyboard. */
    footer?: ReactNode;
    children: ReactNode;
}

/** Safe areas and keyboard avoidance, for a screen that has its own list. */
export function ScreenFrame({
    header,
    footer,
    children,
}: ScreenFrameProps): ReactElement {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const hasTabBar = use(BottomTabBarHeightContext) !== undefined;

    return (
        <View
            style={{
                flex: 1,
                backgroundColor: colors.background,
                paddingTop: insets.top,
                paddingBottom: hasTabBar ? 0 : insets.bottom,
            }}
        >
            <KeyboardAvoidingView behavior='padding' style={styles.column}>
                {header}
                {children}
                {footer ? <View style={styles.footer}>{footer}</View> : null}
            </KeyboardAvoidingView>
        </View>
    );
}

interface ScreenProps extends ScreenFrameProps {
    /** Enables pull to refresh. */
    onRefresh?: () => Promise<unknown>;
}

export function Screen({
    header,
    footer,
    onRefresh,
    children,
}: ScreenProps): ReactElement {
    const refreshControl = useRefreshControl(onRefresh);
    return (
        <ScreenFrame header={header} footer={footer}>
            <ScrollView
                keyboardShouldPersistTaps='handled'
                refreshControl={refreshControl}
                contentContainerStyle={[
                    styles.content,
                    {
                        paddingTop: header ? 0 : GAP,
                        paddingBottom: footer ? 0 : GAP,
                    },
                ]}
            >
                {children}
            </ScrollView>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    column: {
        flex: 1,
        alignSelf: 'center',
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
    },
    content: {
        flexGrow: 1,
        gap: GAP,
        paddingHorizontal: GUTTER,
    },
    footer: { gap: GAP, paddingHorizontal: GUTTER, paddingVertical: GAP },
});
