import { Avatar } from '@/src/components/ui/Avatar';
import { useColors } from '@/src/styles/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const OVERLAP = 10;

/** Overlapping avatars, two to a row. */
export function AvatarCluster({
    people,
}: {
    people: { name: string }[];
}): ReactElement {
    const colors = useColors();
    const diameter = people.length > 2 ? 38 : 42;
    return (
        <View style={[styles.cluster, { maxWidth: 2 * diameter - OVERLAP }]}>
            {people.map(({ name }, index) => (
                <Avatar
                    key={index}
                    name={name}
                    colorIndex={index}
                    diameter={diameter}
                    style={{
                        margin: -OVERLAP / 2,
                        borderWidth: 2,
                        borderColor: colors.surface,
                    }}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    cluster: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        padding: OVERLAP / 2,
    },
});
