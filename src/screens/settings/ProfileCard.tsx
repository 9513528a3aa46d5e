import { formatPhoneNumber } from '@/server/src/input-rules/phone-number';
import { Avatar } from '@/src/components/ui/Avatar';
import { Card } from '@/src/components/ui/Card';
import { Circle } from '@/src/components/ui/Circle';
import { Icon } from '@/src/components/ui/Icon';
import { ListRow } from '@/src/components/ui/ListRow';
import type { User } from '@/src/features/user/user-cache';
import { useColors } from '@/src/styles/theme';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function ProfileCard({
    user: { name, phone },
}: {
    user: User;
}): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const navigation = useNavigation();

    const avatar = name ? (
        <Avatar name={name} style={{ backgroundColor: colors.hero }} />
    ) : (
        <Circle diameter={44} fill={colors.hero}>
            <Icon name='person' color='onHero' />
        </Circle>
    );

    return (
        <Card>
            <LinearGradient
                colors={[colors.primaryTint, colors.infoTint]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 0 }}
            >
                <ListRow
                    leading={avatar}
                    title={t('settings.myInfo')}
                    subtitle={
                        phone
                            ? `${name} · ${formatPhoneNumber(phone)}`
                            : t('settings.myInfoEmpty')
                    }
                    onPress={() => navigation.navigate('MyInfo')}
                />
            </LinearGradient>
        </Card>
    );
}
