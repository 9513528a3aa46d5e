import { getErrorMessage } from '@/src/i18n/error-message';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'info' | 'error';

export interface ToastAction {
    label: string;
    onPress: () => void;
}

export function showToast(
    type: ToastType,
    message: string,
    action?: ToastAction,
): void {
    Toast.show({ type, text1: message, props: { action } });
    AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
    showToast('error', getErrorMessage(error));
}
