import type { ColorName } from '@/src/styles/colors';
import type { ReactElement } from 'react';
import { Text, type TextProps } from './Text';

type HeadingProps = Pick<
    TextProps,
    'variant' | 'color' | 'isCentered' | 'maxFontSizeMultiplier'
> & {
    /** A translation whose `<em>` phrase is highlighted. Never user input. */
    children: string;
    highlightColor?: ColorName;
};

export function Heading({
    children,
    variant = 'title',
    color = 'text',
    highlightColor = 'primary',
    ...textProps
}: HeadingProps): ReactElement {
    const segments = children.split(/<\/?em>/);

    return (
        <Text role='heading' variant={variant} {...textProps}>
            {segments.map((segment, index) => (
                <Text
                    key={index}
                    variant={variant}
                    color={index % 2 === 1 ? highlightColor : color}
                    {...textProps}
                >
                    {segment}
                </Text>
            ))}
        </Text>
    );
}
