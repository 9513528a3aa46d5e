import type { TextStyle } from 'react-native';

export const fonts = {
    medium: 'Pretendard-Medium',
    bold: 'Pretendard-Bold',
    black: 'Pretendard-Black',
};

export const fontAssets = {
    [fonts.medium]: require('../../assets/fonts/Pretendard-Medium.otf'),
    [fonts.bold]: require('../../assets/fonts/Pretendard-Bold.otf'),
    [fonts.black]: require('../../assets/fonts/Pretendard-Black.otf'),
};

export const textStyles = {
    title: {
        fontFamily: fonts.black,
        fontSize: 28,
        lineHeight: 35,
        letterSpacing: -0.5,
    },
    figure: { fontFamily: fonts.black, fontSize: 22, lineHeight: 28 },
    heading: {
        fontFamily: fonts.black,
        fontSize: 20,
        lineHeight: 26,
        letterSpacing: -0.2,
    },
    body: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 24 },
    bodyBold: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
    caption: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
    captionBold: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
    chip: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
    tab: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

const MAX_FONT_SCALE = 2;
const MAX_FONT_SIZE = 35;

/** Body text doubles. Headings are large already, so they grow less. */
export function getMaxFontScale(variant: TextVariant): number {
    return Math.min(
        MAX_FONT_SCALE,
        MAX_FONT_SIZE / textStyles[variant].fontSize,
    );
}

/** For text in a control: a phone number still fits on a 320 pt screen. */
export const CONTROL_FONT_SCALE = 1.7;

/** For text in an area that cannot scroll or must leave room for Confirm. */
export const LIMITED_FONT_SCALE = 1.3;
