import type { ColorName } from '@/src/styles/colors';
import { useColors } from '@/src/styles/theme';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    color: ColorName;
    size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, color, size = 20 }: IconProps): ReactElement {
    const colors = useColors();
    return (
        <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
    );
}
