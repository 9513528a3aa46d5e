import { avatarColors } from '@/src/styles/colors';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { Circle } from './Circle';
import { Text } from './Text';

interface AvatarProps {
    name: string;
    /** Defaults to an index derived from `name`. */
    colorIndex?: number;
    diameter?: number;
    style?: ViewStyle;
}

function hashName(name: string): number {
    return [...name].reduce(
        (sum, character) => sum + character.charCodeAt(0),
        0,
    );
}

export function Avatar({
    name,
    colorIndex = hashName(name),
    diameter = 44,
    style,
}: AvatarProps): ReactElement {
    const [initial = ''] = name;
    return (
        <Circle
            diameter={diameter}
            fill={avatarColors[colorIndex % avatarColors.length]}
            style={style}
        >
            <Text variant='bodyBold' color='onHero' maxFontSizeMultiplier={1}>
                {initial.toUpperCase()}
            </Text>
        </Circle>
    );
}
