import { Card } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { formatNames } from '@/src/features/relatives/format-names';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AvatarCluster } from './AvatarCluster';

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
    const navigation = useNavigation();

    return (
        <Card>
            <ListRow
                leading={<AvatarCluster people={people} />}
                maxTitleLineCount={2}
                title={t('home.recipients', { names: formatNames(people) })}
                subtitle={message}
                onPress={() =>
                    navigation.navigate('Tabs', { screen: 'Relatives' })
                }
            />
        </Card>
    );
}
