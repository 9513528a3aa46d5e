import {
    INVITE_CODE_LENGTH,
    normalizeInviteCode,
} from '@/server/src/input-rules/invite-code';
import { Icon } from '@/src/components/ui/Icon';
import { TextField } from '@/src/components/ui/TextField';
import { extractInviteCode } from '@/src/features/groups/invite-code';
import { getErrorMessage } from '@/src/i18n/error-message';
import { useColors } from '@/src/styles/theme';
import { fonts, LIMITED_FONT_SCALE } from '@/src/styles/typography';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform } from 'react-native';

/** Edits the `code` value of the enclosing form and shows its look-up. */
export function InviteCodeField({
    query,
}: {
    query: UseQueryResult;
}): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const {
        field: { ref, value, onChange },
        fieldState,
    } = useController<{ code: string }>({
        name: 'code',
        rules: {
            validate: (code) =>
                normalizeInviteCode(code).length === INVITE_CODE_LENGTH ||
                t('joinGroup.wrongLength'),
        },
    });

    return (
        <TextField
            ref={ref}
            label={t('invite.code')}
            autoFocus
            autoCapitalize='characters'
            autoComplete='off'
            // Both show the Latin layout when the keyboard is set to Korean.
            keyboardType={
                Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'
            }
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={{ fontFamily: fonts.black, fontSize: 22, letterSpacing: 2 }}
            value={value}
            onChangeText={(text) => onChange(extractInviteCode(text))}
            error={
                query.error
                    ? getErrorMessage(query.error)
                    : fieldState.error?.message
            }
            trailing={
                query.isFetching ? (
                    <ActivityIndicator
                        aria-label={t('common.loading')}
                        color={colors.primary}
                    />
                ) : (
                    query.isSuccess && (
                        <Icon
                            name='checkmark-circle'
                            color='success'
                            size={24}
                        />
                    )
                )
            }
        />
    );
}
