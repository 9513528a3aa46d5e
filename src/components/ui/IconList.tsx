import type { Tone } from '@/src/styles/colors';
import { CARD_PADDING, GAP } from '@/src/styles/metrics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface IconListProps {
    tone: Tone;
    items: { icon: IconName; text: string }[];
}

export function IconList({ tone, items }: IconListProps): ReactElement {
    return (
        <Card style={styles.card}>
            {items.map(({ icon, text }) => (
                <View key={text} style={styles.item}>
                    <IconTile icon={icon} tone={tone} size={38} />
                    <Text>{text}</Text>
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: GAP, padding: CARD_PADDING },
    item: { flexDirection: 'row', alignItems: 'center', gap: GAP },
});
