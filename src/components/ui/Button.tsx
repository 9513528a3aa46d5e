import type { ColorName } from '@/src/styles/colors';
import { BORDER_WIDTH, CONTROL_HEIGHT, radii } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import { CONTROL_FONT_SCALE } from '@/src/styles/typography';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
    primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
    secondary: { fill: 'surface', border: 'border', content: 'text' },
    danger: { fill: 'danger', border: 'danger', content: 'onDanger' },
    dangerOutline: { fill: 'surface', border: 'danger', content: 'danger' },
    google: { fill: 'googleFill', border: 'googleBorder', content: 'onGoogle' },
    apple: { fill: 'appleFill', border: 'appleFill', content: 'onApple' },
} satisfies Record<string, Record<'fill' | 'border' | 'content', ColorName>>;

interface ButtonProps {
    label: string;
    /** While a returned promise is pending, further presses are ignored. */
    onPress: () => void | Promise<unknown>;
    variant?: keyof typeof VARIANTS;
    icon?: IconName | ReactElement;
    isBusy?: boolean;
    isDisabled?: boolean;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    isBusy = false,
    isDisabled = false,
}: ButtonProps): ReactElement {
    const colors = useColors();
    const { fill, border, content } = VARIANTS[variant];
    const [isPending, setIsPending] = useState(false);
    // A second press can arrive before the isPending state has rendered.
    const isPendingRef = useRef(false);
    const showsSpinner = isBusy || isPending;

    async function handlePress(): Promise<void> {
        if (isPendingRef.current) {
            return;
        }
        const result = onPress();
        if (!result) {
            return;
        }
        isPendingRef.current = true;
        setIsPending(true);
        await result.finally(() => {
            isPendingRef.current = false;
            setIsPending(false);
        });
    }

    const iconElement =
        typeof icon === 'string' ? <Icon name={icon} color={content} /> : icon;

    return (
        <Touchable
            label={label}
            aria-busy={showsSpinner}
            disabled={isDisabled || showsSpinner}
            onPress={handlePress}
            style={[
                styles.button,
                { backgroundColor: colors[fill], borderColor: colors[border] },
                isDisabled && styles.disabled,
            ]}
        >
            {showsSpinner ? (
                <ActivityIndicator aria-hidden color={colors[content]} />
            ) : (
                iconElement
            )}
            <Text
                variant='bodyBold'
                maxFontSizeMultiplier={CONTROL_FONT_SCALE}
                color={content}
                isCentered
            >
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: CONTROL_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 16,
        paddingVertical: 8,
        borderRadius: radii.button,
        borderWidth: BORDER_WIDTH,
    },
    disabled: { opacity: 0.45 },
});
