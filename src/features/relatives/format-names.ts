import { i18n } from '@/src/i18n/i18n';

/** Joins names as "A, B and C". Hermes has no Intl.ListFormat. */
export function formatNames(people: { name: string }[]): string {
    const names = people.map(({ name }) =>
        i18n.t('common.personName', { name }),
    );
    const last = names.pop() ?? '';
    return names.length === 0
        ? last
        : i18n.t('common.nameList', { others: names.join(', '), last });
}
