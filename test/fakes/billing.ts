import type { Billing, BillingStatus } from '@/services/billing';

type BillingState = BillingStatus['state'];

/** An in-memory `Billing`. The dev server accepts its purchase token. */
export class FakeBilling implements Billing {
  /** The state that `getStatus` and `restore` report. */
  state: BillingState = 'none';
  /** The state that the next `purchase` call reports. */
  purchaseOutcome: BillingState = 'active';
  isReachable = true;

  async getStatus(): Promise<BillingStatus> {
    return this.reportState(this.state);
  }

  async purchase(): Promise<BillingStatus> {
    const status = this.reportState(this.purchaseOutcome);
    if (status.state !== 'refused') this.state = status.state;
    return status;
  }

  restore(): Promise<BillingStatus> {
    return this.getStatus();
  }

  private reportState(state: BillingState): BillingStatus {
    if (!this.isReachable) throw new Error('The store is unreachable.');
    if (state !== 'active') return { state, monthlyPrice: '$4.99' };
    return { state, purchase: { store: 'appStore', purchaseToken: 'test-active' } };
  }
}
