import { fireEvent, screen, within } from '@testing-library/react-native';
import { flushUpdates } from './clock';

type Label = string | RegExp;

/** An open sheet covers the screen, so only its controls can be pressed. */
async function pressControl(role: string, name: Label): Promise<void> {
    const [sheet] = screen.container.queryAll(({ type }) => type === 'Modal');
    const control = within(sheet ?? screen.container).getByRole(role, { name });
    // fireEvent.press would wait for a delayed response, and userEvent.press
    // would move the clock.
    await fireEvent(control, 'click');
    await flushUpdates();
}

export function pressButton(name: Label): Promise<void> {
    return pressControl('button', name);
}

export function selectOption(name: Label): Promise<void> {
    return pressControl('radio', name);
}

export function openTab(name: Label): Promise<void> {
    return pressControl('tab', name);
}

/** Replaces the field's text in one edit, as pasting does. */
export async function enterText(label: string, text: string): Promise<void> {
    await fireEvent.changeText(screen.getByLabelText(label), text);
    await flushUpdates();
}

export function queryButton(name: Label) {
    return screen.queryByRole('button', { name });
}

export function queryHeading(name: Label) {
    return screen.queryByRole('heading', { name });
}

export async function fillNameAndPhone(
    name: string,
    phone: string,
): Promise<void> {
    await enterText('Name', name);
    await enterText('Mobile number', phone);
}

/** Finds `message` in the error area of the text field with `label`. */
export function queryFieldError(label: string, message: string) {
    const field = screen.getByLabelText(label).parent?.parent;
    return field ? within(field).queryByText(message) : null;
}
