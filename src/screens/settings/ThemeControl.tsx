import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { useThemeStore } from '@/src/stores/theme-store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const THEMES = ['system', 'light', 'dark'] as const;

export function ThemeControl(): ReactElement {
    const { t } = useTranslation();
    const selectedTheme = useThemeStore((state) => state.theme);
    return (
        <SegmentedControl
            label={t('settings.theme')}
            options={THEMES.map((value) => ({
                value,
                label: t(`settings.themes.${value}`),
            }))}
            value={selectedTheme}
            onChange={(theme) =>
                useThemeStore.setState({ theme, isSynced: false })
            }
        />
    );
}
