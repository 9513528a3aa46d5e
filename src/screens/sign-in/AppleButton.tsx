import { Button } from '@/src/components/ui/Button';
import { CONTROL_HEIGHT, radii } from '@/src/styles/metrics';
import { useIsDarkMode } from '@/src/styles/theme';
import {
    AppleAuthenticationButton,
    AppleAuthenticationButtonStyle,
    AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

interface AppleButtonProps {
    isBusy: boolean;
    isDisabled: boolean;
    onPress: () => void;
}

/** Apple's own button exists only on iOS, and has no busy or disabled state. */
export function AppleButton(props: AppleButtonProps): ReactElement {
    const { t } = useTranslation();
    const isDarkMode = useIsDarkMode();

    if (Platform.OS !== 'ios' || props.isBusy || props.isDisabled) {
        return (
            <Button
                variant='apple'
                icon='logo-apple'
                label={t('signIn.apple')}
                {...props}
            />
        );
    }
    return (
        <AppleAuthenticationButton
            accessible
            role='button'
            aria-label={t('signIn.apple')}
            buttonType={AppleAuthenticationButtonType.CONTINUE}
            buttonStyle={
                isDarkMode
                    ? AppleAuthenticationButtonStyle.WHITE
                    : AppleAuthenticationButtonStyle.BLACK
            }
            cornerRadius={radii.button}
            style={{ height: CONTROL_HEIGHT }}
            onPress={props.onPress}
        />
    );
}
