export const lightColors = {
    background: '#F8FAFC',
    surface: '#FFFFFF',
    surfaceMuted: '#F3F4F6',
    border: '#E5E7EB',
    inputBorder: '#848E9C',
    backdrop: '#0B122080',
    text: '#111827',
    textSecondary: '#4B5563',
    placeholder: '#6B7280',

    primary: '#0F6E56',
    onPrimary: '#FFFFFF',
    primaryTint: '#E9F7F2',
    success: '#15803D',
    successTint: '#F0FDF4',
    warning: '#B45309',
    warningTint: '#FFFBEB',
    danger: '#B91C1C',
    onDanger: '#FFFFFF',
    dangerTint: '#FFF1F1',
    info: '#1D4ED8',
    infoTint: '#EFF6FF',
    neutral: '#4B5563',
    neutralTint: '#F3F4F6',

    confirmStart: '#15866A',
    confirmEnd: '#0F6E56',
    ring: '#34C89A',
    ringWarning: '#F59E0B',
    ringDanger: '#B91C1C',

    hero: '#0F6E56',
    heroPaused: '#475569',
    heroOverdue: '#92400E',
    heroAlerted: '#991B1B',
    onHero: '#FFFFFF',
    onHeroSecondary: '#EEF2F1',
    heroHighlight: '#A5F3FC',
    heroUrgentHighlight: '#FEF3C7',
    heroWarningChip: '#FDE68A',

    // Fixed by the providers' branding guidelines.
    googleFill: '#FFFFFF',
    googleBorder: '#747775',
    onGoogle: '#1F1F1F',
    appleFill: '#000000',
    onApple: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
    ...lightColors,
    background: '#0B1220',
    surface: '#151E2E',
    surfaceMuted: '#1E293B',
    border: '#2A3649',
    inputBorder: '#6B7A90',
    backdrop: '#000000A6',
    text: '#F1F5F9',
    textSecondary: '#B4C0D0',
    placeholder: '#8B99AE',

    primary: '#34C89A',
    onPrimary: '#04261C',
    primaryTint: '#10332B',
    success: '#6EE7A0',
    successTint: '#12301F',
    warning: '#FCD34D',
    warningTint: '#33270C',
    danger: '#FCA5A5',
    onDanger: '#3F1518',
    dangerTint: '#3F1518',
    info: '#93C5FD',
    infoTint: '#14264A',
    neutral: '#B4C0D0',
    neutralTint: '#1E293B',

    confirmStart: '#5EDDB4',
    confirmEnd: '#2BB589',
    ringWarning: '#FCD34D',
    ringDanger: '#F87171',

    hero: '#0C4F3F',
    heroPaused: '#334155',

    googleFill: '#131314',
    googleBorder: '#8E918F',
    onGoogle: '#E3E3E3',
    appleFill: '#FFFFFF',
    onApple: '#000000',
};

/** Backgrounds for a white initial, in both themes. */
export const avatarColors = [
    '#2563EB',
    '#7C3AED',
    '#0E7490',
    '#047857',
    '#4F46E5',
    '#475569',
];

/** Decorative only: text never sits on these at full opacity. */
export const accentColors = {
    sky: '#93C5FD',
    peach: '#FDBA74',
    mint: '#86EFAC',
    teal: '#2DD4BF',
    cyan: '#0EA5E9',
};

/** A foreground colour that has a matching `<tone>Tint` background. */
export type Tone =
    'primary' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` is 0 to 1. */
export function addOpacity(color: string, opacity: number): string {
    const alpha = Math.round(opacity * 255);
    return color + alpha.toString(16).padStart(2, '0');
}
