import type { ColorName } from '@/src/styles/colors';
import { useColors } from '@/src/styles/theme';
import {
    getMaxFontScale,
    textStyles,
    type TextVariant,
} from '@/src/styles/typography';
import type { ReactElement } from 'react';
import {
    Text as NativeText,
    Platform,
    type TextProps as NativeTextProps,
} from 'react-native';
import { joinHangulSyllables } from './join-hangul-syllables';

export type TextProps = NativeTextProps & {
    variant?: TextVariant;
    color?: ColorName;
    isCentered?: boolean;
};

export function Text({
    variant = 'body',
    color = 'text',
    isCentered = false,
    style,
    children,
    ...textProps
}: TextProps): ReactElement {
    const colors = useColors();
    // Android has no equivalent of lineBreakStrategyIOS.
    const needsWordJoiners =
        Platform.OS === 'android' && typeof children === 'string';

    return (
        <NativeText
            lineBreakStrategyIOS='hangul-word'
            aria-label={needsWordJoiners ? children : undefined}
            maxFontSizeMultiplier={getMaxFontScale(variant)}
            style={[
                textStyles[variant],
                { color: colors[color], flexShrink: 1, minWidth: 0 },
                isCentered && { textAlign: 'center' },
                style,
            ]}
            {...textProps}
        >
            {needsWordJoiners ? joinHangulSyllables(children) : children}
        </NativeText>
    );
}
