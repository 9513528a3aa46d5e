import { useColors } from '@/src/styles/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Divider(): ReactElement {
    const colors = useColors();
    return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
