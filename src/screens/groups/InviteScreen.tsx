import { BackButton } from '@/src/components/BackButton';
import { Button } from '@/src/components/ui/Button';
import { Heading } from '@/src/components/ui/Heading';
import { IconList } from '@/src/components/ui/IconList';
import { Screen } from '@/src/components/ui/Screen';
import { Spacer } from '@/src/components/ui/Spacer';
import { Text } from '@/src/components/ui/Text';
import { requestInvite } from '@/src/features/groups/group-actions';
import { formatInviteCode } from '@/src/features/groups/invite-code';
import {
    formatClockTime,
    formatShortDate,
} from '@/src/features/time/format-time';
import { showErrorToast } from '@/src/lib/toast';
import type { ScreenProps } from '@/src/navigation/routes';
import { useServices } from '@/src/services/services';
import { BORDER_WIDTH, radii } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

export function InviteScreen({
    navigation,
    route,
}: ScreenProps<'Invite'>): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { systemActions } = useServices();
    const codeFontSize = Math.min(useWindowDimensions().width * 0.1, 44);
    const { groupId, groupName, invite } = route.params;
    const code = formatInviteCode(invite.code);
    const expiry = {
        date: formatShortDate(invite.expiresAt),
        time: formatClockTime(invite.expiresAt),
    };

    function shareCode(): Promise<void> {
        return systemActions.openShareSheet(
            t('invite.sharedText', { name: groupName, code, ...expiry }),
        );
    }

    async function showNextCode(): Promise<void> {
        navigation.setParams({ invite: await requestInvite(groupId) });
    }

    return (
        <Screen
            header={<BackButton />}
            footer={
                <Button
                    icon='share-social'
                    label={t('invite.share')}
                    onPress={() => shareCode().catch(showErrorToast)}
                />
            }
        >
            <Heading>{t('invite.title')}</Heading>
            <Text color='textSecondary'>
                {t('invite.message', { name: groupName })}
            </Text>
            <View
                style={[
                    styles.codeBox,
                    {
                        backgroundColor: colors.primaryTint,
                        borderColor: colors.primary,
                    },
                ]}
            >
                <Text variant='captionBold' color='textSecondary'>
                    {t('invite.code')}
                </Text>
                <Text
                    selectable
                    aria-label={[...invite.code].join(' ')}
                    variant='title'
                    color='primary'
                    maxFontSizeMultiplier={1}
                    style={[styles.code, { fontSize: codeFontSize }]}
                >
                    {code}
                </Text>
                <Text variant='caption' color='textSecondary' isCentered>
                    {t('invite.expiry', expiry)}
                </Text>
            </View>
            <IconList
                tone='primary'
                items={[
                    { icon: 'log-in', text: t('invite.steps.signIn') },
                    { icon: 'people', text: t('invite.steps.open') },
                    { icon: 'key', text: t('invite.steps.enter') },
                ]}
            />
            <Spacer />
            <Button
                variant='secondary'
                icon='refresh'
                label={t('invite.next')}
                onPress={() => showNextCode().catch(showErrorToast)}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    codeBox: {
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 8,
        paddingVertical: 28,
        borderRadius: radii.card,
        borderWidth: BORDER_WIDTH,
        borderStyle: 'dashed',
    },
    code: { lineHeight: 56, letterSpacing: 2 },
});
