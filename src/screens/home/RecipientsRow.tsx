import { Avatar } from '@/src/components/ui/Avatar';
import { Card } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { formatNames } from '@/src/features/relatives/format-names';
import { useColors } from '@/src/styles/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface RecipientsRowProps {
    people: { name: string }[];
    /** Continues the sentence that their names begin. */
    message: string;
}

export function RecipientsRow({
    people,
    message,
}: RecipientsRowProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const navigation = useNavigation();

    const avatars = people.map(({ name }, index) => (
        <Avatar
            key={index}
            name={name}
            colorIndex={index}
            diameter={people.length > 2 ? 36 : 42}
            style={{
                marginLeft: index === 0 ? 0 : -11,
                borderWidth: 2,
                borderColor: colors.surface,
            }}
        />
    ));

    return (
        <Card>
            <ListRow
                leading={
                    <View style={{ flexDirection: 'row' }}>{avatars}</View>
                }
                title={t('home.recipients', { names: formatNames(people) })}
                subtitle={message}
                onPress={() =>
                    navigation.navigate('Tabs', { screen: 'Relatives' })
                }
            />
        </Card>
    );
}
