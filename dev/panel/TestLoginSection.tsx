import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { TextField } from '@/src/components/ui/TextField';
import type { ReactElement } from 'react';
import { TEST_SUBJECTS, useTestLoginStore } from '../test-logins';

function setSubject(subject: string): void {
    useTestLoginStore.setState({ subject });
}

export function TestLoginSection(): ReactElement {
    const { subject } = useTestLoginStore();
    return (
        <>
            <TextField
                label='Test login'
                autoCapitalize='none'
                value={subject}
                onChangeText={setSubject}
            />
            <SegmentedControl
                label='Suggested logins'
                options={TEST_SUBJECTS.map((value) => ({
                    value,
                    label: value,
                }))}
                value={subject}
                onChange={setSubject}
            />
        </>
    );
}
