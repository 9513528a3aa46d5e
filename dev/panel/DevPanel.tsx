import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import { Icon } from '@/src/components/ui/Icon';
import { Touchable } from '@/src/components/ui/Touchable';
import { useAuthStore } from '@/src/stores/auth-store';
import { useColors } from '@/src/styles/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ClockSection } from './ClockSection';
import { PermissionSection } from './PermissionSection';
import { SmsSection } from './SmsSection';
import { TestLoginSection } from './TestLoginSection';

/** Opens from a handle in the right gutter, where it covers no content. */
export function DevPanel({ isBrowser }: { isBrowser: boolean }): ReactElement {
    const colors = useColors();
    const isSignedIn = useAuthStore((state) => state.status === 'signed_in');
    const [isOpen, setIsOpen] = useState(false);
    const closePanel = (): void => setIsOpen(false);

    if (!isOpen) {
        return (
            <Touchable
                label='Dev panel'
                hitSlop={12}
                onPress={() => setIsOpen(true)}
                style={[styles.handle, { backgroundColor: colors.border }]}
            >
                <Icon name='construct' color='textSecondary' size={12} />
            </Touchable>
        );
    }
    return (
        <BottomSheet
            icon='construct'
            tone='neutral'
            title='Dev panel'
            onDismiss={closePanel}
        >
            {isSignedIn ? (
                <ClockSection onSkip={closePanel} />
            ) : (
                <TestLoginSection />
            )}
            {isBrowser && isSignedIn && <PermissionSection />}
            <SmsSection />
            <Button variant='secondary' label='Close' onPress={closePanel} />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    handle: {
        position: 'absolute',
        top: '56%',
        right: 0,
        width: 16,
        alignItems: 'center',
        justifyContent: 'center',
        borderTopLeftRadius: 8,
        borderBottomLeftRadius: 8,
    },
});
