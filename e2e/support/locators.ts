import type { Locator, Page } from '@playwright/test';
import { formatScreenTime } from './clock';

type Scope = Page | Locator;
type Name = string | RegExp;

export function getButton(scope: Scope, name: Name): Locator {
    return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Scope, name: Name): Locator {
    return scope.getByRole('textbox', { name, exact: true });
}

export function getHeading(scope: Scope, name: Name): Locator {
    return scope.getByRole('heading', { name, exact: true });
}

export function getRadio(scope: Scope, name: Name): Locator {
    return scope.getByRole('radio', { name, exact: true });
}

/** Leaves out inactive screens and hidden toasts, which stay mounted. */
export function getText(page: Page, text: Name): Locator {
    return page
        .getByText(text, { exact: true })
        .and(page.locator(':not([aria-hidden="true"] *)'))
        .filter({ visible: true });
}

/** Home's button. A push toast adds a later one with the same name. */
export function getConfirmButton(page: Page): Locator {
    return getButton(page, 'Confirm').first();
}

/** Home's last check-in figure, while it shows the time of `instant`. */
export function getLastCheckIn(page: Page, instant: string): Locator {
    return page
        .getByLabel('Last check-in')
        .filter({ hasText: formatScreenTime(instant) });
}
