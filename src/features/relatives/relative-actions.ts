import {
    createRelative,
    deleteRelative,
    resendIntro,
    updateRelative,
    type CreateRelativeDto,
    type RelativeDto,
} from '@/src/api/generated/client';
import { queryClient, queryKeys } from '@/src/api/query-client';
import { usePromptStore } from '@/src/stores/prompt-store';

/** Shows a change at once, then refetches the list. */
function updateCachedRelatives(
    update: (relatives: RelativeDto[]) => RelativeDto[],
): void {
    queryClient.setQueryData<RelativeDto[]>(
        queryKeys.relatives,
        (relatives = []) => update(relatives),
    );
    void queryClient.invalidateQueries({ queryKey: queryKeys.relatives });
}

function cacheRelative(saved: RelativeDto): RelativeDto {
    updateCachedRelatives((relatives) =>
        relatives.some(({ id }) => id === saved.id)
            ? relatives.map((cached) =>
                  cached.id === saved.id ? saved : cached,
              )
            : [...relatives, saved],
    );
    return saved;
}

export async function addRelative(
    values: CreateRelativeDto,
): Promise<RelativeDto> {
    const relative = cacheRelative(await createRelative(values));
    if (usePromptStore.getState().sleepHoursOffer === 'not_due') {
        usePromptStore.setState({ sleepHoursOffer: 'due' });
    }
    return relative;
}

export async function editRelative(
    relativeId: string,
    values: CreateRelativeDto,
): Promise<RelativeDto> {
    return cacheRelative(await updateRelative(relativeId, values));
}

export async function removeRelative(relativeId: string): Promise<void> {
    await deleteRelative(relativeId);
    updateCachedRelatives((relatives) =>
        relatives.filter(({ id }) => id !== relativeId),
    );
}

export async function resendIntroSms(relativeId: string): Promise<void> {
    cacheRelative(await resendIntro(relativeId));
}
