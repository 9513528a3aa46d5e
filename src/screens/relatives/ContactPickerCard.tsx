import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { Notice } from '@/src/components/ui/Notice';
import { OptionGrid } from '@/src/components/ui/OptionGrid';
import { pickContactDetails } from '@/src/features/relatives/contact-details';
import { showErrorToast } from '@/src/lib/toast';
import { useServices } from '@/src/services/services';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface ContactPickerCardProps {
    /** `phone` is empty unless the contact has one mobile number. */
    onPick: (values: { name: string; phone: string }) => void;
    onChooseNumber: (phone: string) => void;
    selectedPhone: string;
}

export function ContactPickerCard({
    onPick,
    onChooseNumber,
    selectedPhone,
}: ContactPickerCardProps): ReactElement {
    const { t } = useTranslation();
    const { contactPicker, systemActions } = useServices();
    const { data: result, mutate: openPicker } = useMutation({
        mutationFn: () => pickContactDetails(contactPicker),
        onSuccess: ({ contact }) => {
            if (contact) {
                const [phone = '', ...otherNumbers] = contact.mobileNumbers;
                onPick({
                    name: contact.name,
                    phone: otherNumbers.length === 0 ? phone : '',
                });
            }
        },
    });
    const mobileNumbers = result?.contact?.mobileNumbers ?? [];

    return (
        <>
            <Card>
                <ListRow
                    leading={<IconTile icon='person-circle' tone='info' />}
                    title={t('contacts.pick')}
                    subtitle={t('contacts.pickSubtitle')}
                    onPress={() => openPicker()}
                />
            </Card>
            {result?.problems.map((problem) => (
                <Notice
                    key={problem}
                    tone='warning'
                    icon='information-circle'
                    message={t(`contacts.problems.${problem}`)}
                >
                    {problem === 'denied' && (
                        <Button
                            variant='secondary'
                            label={t('common.openSettings')}
                            onPress={() =>
                                systemActions
                                    .openSettings()
                                    .catch(showErrorToast)
                            }
                        />
                    )}
                </Notice>
            ))}
            {/* Inline, because iOS cannot open a sheet while its picker closes. */}
            {mobileNumbers.length > 1 && (
                <Notice
                    tone='info'
                    icon='call'
                    title={t('contacts.chooseNumber')}
                    message={t('contacts.chooseNumberMessage')}
                >
                    <OptionGrid
                        label={t('contacts.chooseNumber')}
                        options={mobileNumbers.map((phone) => ({
                            value: phone,
                            label: phone,
                            icon: 'ellipse-outline',
                        }))}
                        value={selectedPhone}
                        onChange={onChooseNumber}
                    />
                </Notice>
            )}
        </>
    );
}
