import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Spacer(): ReactElement {
    return <View style={{ flexGrow: 1 }} />;
}
