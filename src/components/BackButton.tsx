import { LIMITED_FONT_SCALE } from '@/src/styles/typography';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

interface BackButtonProps {
    /** The name of the previous screen, where there is only one. */
    destination?: string;
}

export function BackButton({ destination }: BackButtonProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Touchable
            label={
                destination
                    ? t('common.backTo', { screen: destination })
                    : t('common.back')
            }
            onPress={() => navigation.goBack()}
            style={styles.button}
        >
            <Icon name='chevron-back' color='primary' size={24} />
            <Text
                variant='bodyBold'
                color='primary'
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
                {destination ?? t('common.back')}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        alignSelf: 'flex-start',
        flexDirection: 'row',
        alignItems: 'center',
        marginTop: 4,
        paddingHorizontal: 13,
    },
});
