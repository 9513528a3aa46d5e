export type Unsubscribe = () => void;

/** A tap on the Confirm button of a notification. */
export interface ConfirmAction {
    notificationId: string;
}

/**
 * Listeners return a promise so that a background task can keep the process
 * alive until they finish.
 */
export interface PushGateway {
    /** Resolves to the device's push token, or null when it has none. */
    register(): Promise<string | null>;
    onReceive(listener: () => Promise<void>): Unsubscribe;
    /** Reports a tap on a notification or its action while the app runs. */
    onTap(listener: () => void): Unsubscribe;
    /** The platform can deliver one tap more than once. */
    onAction(listener: (action: ConfirmAction) => Promise<void>): Unsubscribe;
}
