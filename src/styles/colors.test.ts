import {
    avatarColors,
    darkColors,
    lightColors,
    type ColorName,
    type Tone,
} from './colors';

type ColorPair = [foreground: ColorName, background: ColorName];

const TONES: Tone[] = [
    'primary',
    'success',
    'warning',
    'danger',
    'info',
    'neutral',
];
const HERO_FILLS: ColorName[] = [
    'hero',
    'heroPaused',
    'heroOverdue',
    'heroAlerted',
];

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
    return foregrounds.flatMap((foreground) =>
        backgrounds.map((background): ColorPair => [foreground, background]),
    );
}

const TEXT_PAIRS: ColorPair[] = [
    ...combineColors(
        ['text', 'textSecondary', 'primary', 'danger'],
        ['background', 'surface', 'surfaceMuted'],
    ),
    ...TONES.flatMap((tone) =>
        combineColors([tone, 'text', 'textSecondary'], [`${tone}Tint`]),
    ),
    ...combineColors(
        ['onHero', 'onHeroSecondary', 'heroUrgentHighlight'],
        HERO_FILLS,
    ),
    ...combineColors(['onPrimary'], ['primary', 'confirmStart', 'confirmEnd']),
    ['heroHighlight', 'hero'],
    ['heroOverdue', 'heroWarningChip'],
    ['placeholder', 'surface'],
    ['onDanger', 'danger'],
    ['onGoogle', 'googleFill'],
    ['onApple', 'appleFill'],
];

const INPUT_BORDER_PAIRS = combineColors(
    ['inputBorder'],
    ['background', 'surface'],
);

function readLinearChannel(hexColor: string, offset: number) {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function computeLuminance(hexColor: string) {
    return (
        0.2126 * readLinearChannel(hexColor, 1) +
        0.7152 * readLinearChannel(hexColor, 3) +
        0.0722 * readLinearChannel(hexColor, 5)
    );
}

/** The WCAG 2 contrast ratio of two `#RRGGBB` colours. */
function computeContrast(foreground: string, background: string) {
    const luminances = [foreground, background].map(computeLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('computeContrast', () => {
    it.each([
        ['#000000', 21],
        ['#777777', 4.48],
    ])('gives %s on white a ratio of %d', (color, expectedRatio) => {
        expect(computeContrast(color, '#FFFFFF')).toBeCloseTo(expectedRatio);
    });
});

describe.each([
    ['light', lightColors],
    ['dark', darkColors],
])('the %s theme', (_themeName, colors) => {
    it.each(TEXT_PAIRS)(
        'gives %s on %s a contrast of at least 4.5',
        (foreground, background) => {
            expect(
                computeContrast(colors[foreground], colors[background]),
            ).toBeGreaterThanOrEqual(4.5);
        },
    );

    it.each(INPUT_BORDER_PAIRS)(
        'gives %s on %s a contrast of at least 3',
        (border, background) => {
            expect(
                computeContrast(colors[border], colors[background]),
            ).toBeGreaterThanOrEqual(3);
        },
    );

    it.each(avatarColors)(
        'gives an initial on the avatar %s a contrast of at least 4.5',
        (avatarColor) => {
            expect(
                computeContrast(colors.onHero, avatarColor),
            ).toBeGreaterThanOrEqual(4.5);
        },
    );
});
