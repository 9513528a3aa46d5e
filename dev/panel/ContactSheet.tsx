import { Avatar } from '@/src/components/ui/Avatar';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import { ButtonRow } from '@/src/components/ui/ButtonRow';
import { Card } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import type {
    ContactPicker,
    ContactPickResult,
    PickedContact,
} from '@/src/services/contact-picker';
import type { ReactNode } from 'react';
import { create } from 'zustand';

const SAMPLE_CONTACTS: PickedContact[] = [
    { name: 'Minjun', phoneNumbers: ['\u202D+82 10-1234-5678\u202C'] },
    { name: '김지우', phoneNumbers: ['010 5550 2041', '010 5550 7788'] },
    { name: 'Mangwon Community Health Centre', phoneNumbers: ['02-123-4567'] },
    { name: 'Seoyeon', phoneNumbers: [] },
];

const usePickerStore = create<{
    resolvePick: ((result: ContactPickResult) => void) | null;
}>(() => ({ resolvePick: null }));

export const sheetContactPicker: ContactPicker = {
    pickContact: () =>
        new Promise<ContactPickResult>((resolvePick) =>
            usePickerStore.setState({ resolvePick }),
        ).finally(() => usePickerStore.setState({ resolvePick: null })),
};

/** The browser's stand-in for the system contact picker. */
export function ContactSheet(): ReactNode {
    const { resolvePick } = usePickerStore();
    if (!resolvePick) {
        return null;
    }
    const cancelPick = (): void => resolvePick({ outcome: 'cancelled' });

    return (
        <BottomSheet
            icon='person-circle'
            tone='info'
            title='Sample contacts'
            onDismiss={cancelPick}
        >
            <Card>
                {SAMPLE_CONTACTS.map((contact) => (
                    <ListRow
                        key={contact.name}
                        leading={<Avatar name={contact.name} />}
                        title={contact.name}
                        subtitle={
                            contact.phoneNumbers.join(', ') || 'No number'
                        }
                        onPress={() =>
                            resolvePick({ outcome: 'picked', contact })
                        }
                    />
                ))}
            </Card>
            <ButtonRow>
                <Button
                    variant='secondary'
                    label='Cancel'
                    onPress={cancelPick}
                />
                <Button
                    variant='dangerOutline'
                    label='Deny permission'
                    onPress={() => resolvePick({ outcome: 'denied' })}
                />
            </ButtonRow>
        </BottomSheet>
    );
}
