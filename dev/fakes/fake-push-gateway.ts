import type {
    ConfirmAction,
    PushGateway,
    Unsubscribe,
} from '@/src/services/push-gateway';

type ReceiveListener = () => Promise<void>;
type ActionListener = (action: ConfirmAction) => Promise<void>;

export class FakePushGateway implements PushGateway {
    private readonly receiveListeners = new Set<ReceiveListener>();
    private readonly tapListeners = new Set<() => void>();
    private readonly actionListeners = new Set<ActionListener>();

    constructor(readonly pushToken: string | null = 'fake-push-token') {}

    async register(): Promise<string | null> {
        return this.pushToken;
    }

    onReceive(listener: ReceiveListener): Unsubscribe {
        this.receiveListeners.add(listener);
        return () => this.receiveListeners.delete(listener);
    }

    onTap(listener: () => void): Unsubscribe {
        this.tapListeners.add(listener);
        return () => this.tapListeners.delete(listener);
    }

    onAction(listener: ActionListener): Unsubscribe {
        this.actionListeners.add(listener);
        return () => this.actionListeners.delete(listener);
    }

    async emitPush(): Promise<void> {
        await Promise.all(
            [...this.receiveListeners].map((listener) => listener()),
        );
    }

    emitTap(): void {
        this.tapListeners.forEach((listener) => listener());
    }

    async emitAction(notificationId: string): Promise<void> {
        await Promise.all(
            [...this.actionListeners].map((listener) =>
                listener({ notificationId }),
            ),
        );
    }
}
