/** Requests that the app passes to the operating system or to another app. */
export interface SystemActions {
    openSettings(): Promise<void>;
    openDialer(phoneNumber: string): Promise<void>;
    openSmsComposer(phoneNumbers: string[], text: string): Promise<void>;
    openShareSheet(message: string): Promise<void>;
    /** Applies the theme to native views such as the keyboard. */
    setNativeTheme(theme: 'system' | 'light' | 'dark'): void;
}
