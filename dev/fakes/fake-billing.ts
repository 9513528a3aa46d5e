import type { Billing, BillingStatus } from '@/src/services/billing';

export class FakeBilling implements Billing {
    constructor(private status: BillingStatus = { state: 'none' }) {}

    async getStatus(): Promise<BillingStatus> {
        return this.status;
    }

    async purchase(productId: string): Promise<BillingStatus> {
        this.status = { state: 'active', productId };
        return this.status;
    }

    async restore(): Promise<BillingStatus> {
        return this.status;
    }
}
