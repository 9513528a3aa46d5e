import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export function ErrorText({ children }: { children: string }): ReactElement {
    useAnnouncement(children);
    return (
        <View accessible role='alert' style={styles.row}>
            <Icon name='alert-circle' color='danger' />
            <Text variant='caption' color='danger'>
                {children}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 6 },
});
