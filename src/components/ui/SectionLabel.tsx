import type { ReactElement } from 'react';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactElement {
    return (
        <Text
            role='heading'
            variant='captionBold'
            color='textSecondary'
            style={{ marginTop: 4, marginBottom: -4 }}
        >
            {children}
        </Text>
    );
}
