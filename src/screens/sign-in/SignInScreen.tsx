import { ApiError } from '@/src/api/api-error';
import { Button } from '@/src/components/ui/Button';
import { Heading } from '@/src/components/ui/Heading';
import { Icon } from '@/src/components/ui/Icon';
import { Screen } from '@/src/components/ui/Screen';
import { Spacer } from '@/src/components/ui/Spacer';
import { Text } from '@/src/components/ui/Text';
import { signIn } from '@/src/features/auth/account-actions';
import { getErrorMessage } from '@/src/i18n/error-message';
import { showToast } from '@/src/lib/toast';
import type { ProviderName } from '@/src/services/identity-provider';
import { useServices } from '@/src/services/services';
import { useIsShortScreen } from '@/src/styles/use-is-short-screen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppleButton } from './AppleButton';
import { GoogleMark } from './GoogleMark';
import { WelcomeDisc, WelcomeIllustration } from './WelcomeIllustration';

export function SignInScreen(): ReactElement {
    const { t } = useTranslation();
    const services = useServices();
    const isShortScreen = useIsShortScreen();
    const [pendingProvider, setPendingProvider] = useState<ProviderName>();

    async function handleSignIn(providerName: ProviderName): Promise<void> {
        setPendingProvider(providerName);
        try {
            await signIn(services, providerName);
        } catch (error) {
            showToast(
                'error',
                error instanceof ApiError
                    ? getErrorMessage(error)
                    : t('signIn.failed'),
                {
                    label: t('common.retry'),
                    onPress: () => void handleSignIn(providerName),
                },
            );
        }
        setPendingProvider(undefined);
    }

    return (
        <Screen>
            <Spacer />
            {isShortScreen ? (
                <WelcomeDisc diameter={96} />
            ) : (
                <WelcomeIllustration />
            )}
            <Text
                variant='captionBold'
                color='primary'
                isCentered
                style={styles.appName}
            >
                {t('signIn.appName')}
            </Text>
            <Heading isCentered>{t('signIn.title')}</Heading>
            <Text color='textSecondary' isCentered>
                {t('signIn.message')}
            </Text>
            <Spacer />
            <Button
                variant='google'
                icon={<GoogleMark />}
                label={t('signIn.google')}
                isBusy={pendingProvider === 'google'}
                isDisabled={pendingProvider === 'apple'}
                onPress={() => handleSignIn('google')}
            />
            <AppleButton
                isBusy={pendingProvider === 'apple'}
                isDisabled={pendingProvider === 'google'}
                onPress={() => handleSignIn('apple')}
            />
            <View style={styles.privacyNote}>
                <Icon name='shield-checkmark' color='textSecondary' size={18} />
                <Text variant='caption' color='textSecondary'>
                    {t('signIn.privacy')}
                </Text>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    appName: { marginTop: 12, marginBottom: -6, letterSpacing: 2 },
    privacyNote: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
    },
});
