import type { GroupDetailDto, RelativeDto } from '@/src/api/generated/client';
import { buildRelative } from './factories';
import { mockResponse } from './http-mock';
import { openTab, pressButton } from './interactions';
import { renderApp } from './render-app';

/** Opens the empty editor. The server answers a save with `buildRelative()`. */
export async function openRelativeEditor(
    relatives: RelativeDto[] = [],
): Promise<void> {
    await renderApp({ relatives });
    mockResponse('POST /relatives', buildRelative());
    await openTab('Relatives');
    await pressButton('Add relative');
}

export async function openGroupDetail(group: GroupDetailDto): Promise<void> {
    await renderApp({ groups: [group] });
    await openTab('Groups');
    await pressButton(new RegExp(group.name));
}
