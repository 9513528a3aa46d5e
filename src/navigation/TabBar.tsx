import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { useColors } from '@/src/styles/theme';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const TABS = [
    { name: 'Home', icon: 'home' },
    { name: 'Relatives', icon: 'heart' },
    { name: 'Groups', icon: 'people' },
    { name: 'Settings', icon: 'settings' },
] as const;

// The largest scale at which four labels fit on a 320 pt screen.
const MAX_LABEL_SCALE = 1.2;

/** Unlike the default tab bar, it grows with its labels. */
export function TabBar({
    state,
    navigation,
    insets,
}: BottomTabBarProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();

    return (
        <View
            role='tablist'
            style={{
                flexDirection: 'row',
                paddingBottom: insets.bottom,
                borderTopWidth: 1,
                borderTopColor: colors.border,
                backgroundColor: colors.surface,
            }}
        >
            {TABS.map(({ name, icon }) => {
                const isSelected = state.routeNames[state.index] === name;
                const color = isSelected ? 'primary' : 'textSecondary';
                return (
                    <Touchable
                        key={name}
                        role='tab'
                        label={t(`tabs.${name}`)}
                        aria-selected={isSelected}
                        onPress={() => navigation.navigate(name)}
                        style={styles.tab}
                    >
                        <Icon
                            name={isSelected ? icon : `${icon}-outline`}
                            color={color}
                            size={26}
                        />
                        <Text
                            variant={isSelected ? 'chip' : 'tab'}
                            color={color}
                            maxFontSizeMultiplier={MAX_LABEL_SCALE}
                        >
                            {t(`tabs.${name}`)}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    tab: { flex: 1, alignItems: 'center', paddingTop: 8, paddingBottom: 4 },
});
