import { i18n } from '@/src/i18n/i18n';
import { showToast } from '@/src/lib/toast';
import { useEffect, useRef } from 'react';
import { browserServices } from '../browser-services';
import { useSentMessages } from '../dev-api';

const { pushGateway } = browserServices;

/** Shows the server's pushes for this browser as toasts with the action. */
export function PushRelay(): null {
    const push = useSentMessages()?.pushes.findLast(
        ({ pushToken }) => pushToken === pushGateway.pushToken,
    );
    const lastNotificationId = useRef<string>(undefined);

    useEffect(() => {
        if (!push || push.notificationId === lastNotificationId.current) {
            return;
        }
        lastNotificationId.current = push.notificationId;
        void pushGateway.emitPush();
        showToast('info', `${push.title}\n${push.body}`, {
            label: i18n.t('home.confirm'),
            onPress: () => void pushGateway.emitAction(push.notificationId),
        });
    }, [push]);

    return null;
}
