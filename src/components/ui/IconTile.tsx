import type { Tone } from '@/src/styles/colors';
import { useColors } from '@/src/styles/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
    icon: IconName;
    tone: Tone;
    size?: 38 | 48 | 72;
}

export function IconTile({
    icon,
    tone,
    size = 48,
}: IconTileProps): ReactElement {
    const colors = useColors();
    return (
        <View
            style={{
                width: size,
                height: size,
                borderRadius: size * 0.3,
                alignItems: 'center',
                justifyContent: 'center',
                backgroundColor: colors[`${tone}Tint`],
            }}
        >
            <Icon name={icon} color={tone} size={size / 2} />
        </View>
    );
}
