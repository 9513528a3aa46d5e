import { useServices } from '@/src/services/services';
import { useThemeStore } from '@/src/stores/theme-store';
import { DarkModeContext } from '@/src/styles/theme';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
    const { systemActions } = useServices();
    const theme = useThemeStore((state) => state.theme);
    const systemScheme = useColorScheme();
    const isDarkMode = (theme === 'system' ? systemScheme : theme) === 'dark';

    useEffect(() => {
        systemActions.setNativeTheme(theme);
    }, [systemActions, theme]);

    return (
        <DarkModeContext value={isDarkMode}>
            <StatusBar style={isDarkMode ? 'light' : 'dark'} />
            {children}
        </DarkModeContext>
    );
}
