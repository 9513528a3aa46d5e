import { Icon, type IconName } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import type { ColorName } from '@/src/styles/colors';
import { useColors } from '@/src/styles/theme';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

interface CardActionProps {
    icon: IconName;
    label: string;
    /** Tells the cards' identical actions apart for screen readers. */
    relativeName: string;
    color?: ColorName;
    isBusy?: boolean;
    onPress: () => void;
}

export function CardAction({
    icon,
    label,
    relativeName,
    color = 'textSecondary',
    isBusy = false,
    onPress,
}: CardActionProps): ReactElement {
    const colors = useColors();
    return (
        <Touchable
            label={`${label}, ${relativeName}`}
            aria-busy={isBusy}
            disabled={isBusy}
            onPress={onPress}
            style={[styles.action, { backgroundColor: colors.surface }]}
        >
            {isBusy ? (
                <ActivityIndicator aria-hidden color={colors[color]} />
            ) : (
                <Icon name={icon} color={color} size={18} />
            )}
            <Text variant='captionBold' color={color}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    action: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 5,
        padding: 5,
    },
});
