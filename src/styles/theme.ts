import { createContext, use } from 'react';
import { darkColors, lightColors, type Colors } from './colors';

export const DarkModeContext = createContext(false);

export function useIsDarkMode(): boolean {
    return use(DarkModeContext);
}

export function useColors(): Colors {
    return useIsDarkMode() ? darkColors : lightColors;
}
