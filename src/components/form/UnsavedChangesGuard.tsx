import {
    useNavigation,
    usePreventRemove,
    type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../ConfirmSheet';

/** Asks before the screen closes while the enclosing form has unsaved input. */
export function UnsavedChangesGuard(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { isDirty, isSubmitting } = useFormState();
    const [blockedAction, setBlockedAction] = useState<NavigationAction>();

    usePreventRemove(isDirty && !isSubmitting, ({ data }) => {
        Keyboard.dismiss();
        setBlockedAction(data.action);
    });

    if (!blockedAction) {
        return null;
    }
    return (
        <ConfirmSheet
            icon='create'
            title={t('unsavedChanges.title')}
            message={t('unsavedChanges.message')}
            confirmLabel={t('unsavedChanges.discard')}
            cancelLabel={t('unsavedChanges.keepEditing')}
            onConfirm={() => navigation.dispatch(blockedAction)}
            onClose={() => setBlockedAction(undefined)}
        />
    );
}
