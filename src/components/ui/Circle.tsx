import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

interface CircleProps {
    diameter: number;
    fill: string | undefined;
    style?: ViewStyle;
    children?: ReactNode;
}

export function Circle({
    diameter,
    fill,
    style,
    children,
}: CircleProps): ReactElement {
    return (
        <View
            aria-hidden
            style={[
                {
                    width: diameter,
                    height: diameter,
                    borderRadius: diameter / 2,
                    alignItems: 'center',
                    justifyContent: 'center',
                    backgroundColor: fill,
                },
                style,
            ]}
        >
            {children}
        </View>
    );
}
