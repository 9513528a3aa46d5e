export type BillingStatus =
    { state: 'none' } | { state: 'active' | 'expired'; productId: string };

/** The subscription contract. Nothing is sold, so no screen uses it. */
export interface Billing {
    getStatus(): Promise<BillingStatus>;
    purchase(productId: string): Promise<BillingStatus>;
    restore(): Promise<BillingStatus>;
}
