// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import type { Locale } from '@/src/api/generated/client';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

function resolveLocale(languageCode: string | null): Locale {
    return languageCode === 'ko' ? 'ko' : 'en';
}

function getDeviceLocale(): Locale {
    return resolveLocale(getLocales()[0].languageCode);
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    lng: getDeviceLocale(),
    fallbackLng: 'en',
    resources: { en: { translation: en }, ko: { translation: ko } },
    interpolation: { escapeValue: false },
});

export function getLocale(): Locale {
    return resolveLocale(i18n.language);
}

export function useLocale(): Locale {
    return resolveLocale(useTranslation().i18n.language);
}

/** Android changes its language without restarting the app. */
export function applyDeviceLocale(): void {
    if (getDeviceLocale() !== getLocale()) {
        void i18n.changeLanguage(getDeviceLocale());
    }
}
