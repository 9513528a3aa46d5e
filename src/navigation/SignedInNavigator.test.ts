import { runAndFlush } from '@/test/clock';
import { services } from '@/test/device';
import { buildOwnedGroup } from '@/test/factories';
import { openTab, queryButton } from '@/test/interactions';
import { openGroupDetail } from '@/test/open-screen';
import { renderApp } from '@/test/render-app';

function tapNotification() {
    return runAndFlush(() => services.pushGateway.emitTap());
}

describe('a tap on a notification', () => {
    it('returns to Home from a screen above the tabs', async () => {
        await openGroupDetail(buildOwnedGroup());

        await tapNotification();

        expect(queryButton('Confirm')).toBeOnTheScreen();
    });

    it('returns to Home from another tab each time', async () => {
        await renderApp();
        await tapNotification();
        await openTab('Settings');

        await tapNotification();

        expect(queryButton('Confirm')).toBeOnTheScreen();
    });
});
