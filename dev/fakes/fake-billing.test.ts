import { FakeBilling } from './fake-billing';

describe('FakeBilling', () => {
    it('has no subscription by default', async () => {
        expect(await new FakeBilling().getStatus()).toEqual({ state: 'none' });
    });

    it.each(['getStatus', 'restore'] as const)(
        'returns the configured status from %s',
        async (methodName) => {
            const status = { state: 'expired', productId: 'monthly' } as const;

            expect(await new FakeBilling(status)[methodName]()).toEqual(status);
        },
    );

    it('activates a purchased product', async () => {
        const billing = new FakeBilling();

        await billing.purchase('monthly');

        expect(await billing.getStatus()).toEqual({
            state: 'active',
            productId: 'monthly',
        });
    });
});
