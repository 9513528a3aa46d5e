import { MIN_TOUCH_SIZE } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import type { ReactElement } from 'react';
import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
    label: string;
    icon: IconName;
    onPress: () => void;
}

export function IconButton({
    label,
    icon,
    onPress,
}: IconButtonProps): ReactElement {
    const colors = useColors();
    return (
        <Touchable label={label} onPress={onPress}>
            <Circle diameter={MIN_TOUCH_SIZE} fill={colors.surfaceMuted}>
                <Icon name={icon} color='text' size={24} />
            </Circle>
        </Touchable>
    );
}
