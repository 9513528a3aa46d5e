import { advanceTime } from '@/test/clock';
import { reopenApp, setAppState } from '@/test/device';
import { buildCheckedInUser } from '@/test/factories';
import {
    getRequests,
    mockUserResponse,
    setNetworkAvailable,
} from '@/test/http-mock';
import { renderApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';

beforeEach(() => renderApp());

describe('polling', () => {
    it('shows a check-in from another device within 3 seconds', async () => {
        mockUserResponse('GET /me', buildCheckedInUser());

        await advanceTime(3000);

        expect(
            screen.getByLabelText('Last check-in, 2:00 PM'),
        ).toBeOnTheScreen();
    });

    it('continues after a failed poll', async () => {
        setNetworkAvailable(false);

        await advanceTime(7000);

        expect(getRequests('GET /me')).toHaveLength(3);
    });

    it('stops in the background', async () => {
        await setAppState('background');

        await advanceTime(30_000);

        expect(getRequests('GET /me')).toHaveLength(1);
        expect(getRequests('GET /relatives')).toHaveLength(1);
    });

    it('resumes at once in the foreground', async () => {
        await reopenApp();

        expect(getRequests('GET /me')).toHaveLength(2);
    });
});
