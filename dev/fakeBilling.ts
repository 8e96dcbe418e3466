import { DAY_MS, FREE_ENTITLEMENT, TRIAL_DURATION_MS } from '@/domain/billing/entitlement';
import {
  BillingError,
  type BillingEvents,
  type BillingService,
  type Entitlement,
  type Plan,
  PRODUCT_IDS,
  type ProductId,
} from '@/domain/billing/types';
import { createEmitter } from '@/domain/events';

type PurchaseOutcome = 'purchased' | 'cancelled' | 'refused' | 'pending';

type Price = Pick<Plan, 'localizedPrice' | 'priceMicros'>;

interface Subscription {
  productId: ProductId;
  periodType: 'trial' | 'normal';
  expiresAt: number;
}

const PERIOD_DURATIONS_MS = { yearly: 365 * DAY_MS, monthly: 30 * DAY_MS };
const SAMPLE_PRICES: Record<ProductId, Price> = {
  yearly: { localizedPrice: '$19.99', priceMicros: 19_990_000 },
  monthly: { localizedPrice: '$2.99', priceMicros: 2_990_000 },
};

function createPaidPeriod(productId: ProductId, startsAt: number): Subscription {
  return { productId, periodType: 'normal', expiresAt: startsAt + PERIOD_DURATIONS_MS[productId] };
}

/** An in-memory store whose subscription renews until it is expired. `changed` reports any switch. */
export class FakeBilling implements BillingService {
  private readonly emitter = createEmitter<BillingEvents & { changed(): void }>();
  readonly on = this.emitter.on;
  readonly openedPages: ({ page: 'manage'; productId: ProductId | null } | { page: 'redeem' })[] =
    [];
  isOffline = false;
  isStoreAvailable = true;
  isTrialEligible = true;
  isPaused = false;
  canOpenPages = true;
  purchaseOutcome: PurchaseOutcome = 'purchased';
  subscription: Subscription | null = null;
  private restorableSubscription: Subscription | null = null;
  private prices = SAMPLE_PRICES;
  private readonly pausedRequests: (() => void)[] = [];

  async getPlans(): Promise<Plan[]> {
    await this.waitForStore();
    return PRODUCT_IDS.map((productId) => ({
      productId,
      ...this.prices[productId],
      trialEligible: this.isTrialEligible,
    }));
  }

  async purchase(productId: ProductId): Promise<Entitlement> {
    await this.waitForStore();
    if (this.purchaseOutcome !== 'purchased') throw new BillingError(this.purchaseOutcome);
    this.setSubscription(this.createPurchasedSubscription(productId));
    return this.readEntitlement();
  }

  async restore(): Promise<Entitlement> {
    await this.waitForStore();
    if (this.restorableSubscription) this.setSubscription(this.restorableSubscription);
    this.restorableSubscription = null;
    return this.readEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.waitForStore();
    return this.readEntitlement();
  }

  async openManage(productId: ProductId | null): Promise<void> {
    this.openPage({ page: 'manage', productId });
  }

  async openRedeem(): Promise<void> {
    this.openPage({ page: 'redeem' });
  }

  /** Starts a paid period outside the app, as a redeemed code or a late payment does. */
  grantSubscription(productId: ProductId = 'yearly'): void {
    this.setSubscription(createPaidPeriod(productId, Date.now()));
  }

  /** Adds a paid period that the store reports only after `restore`. */
  addRestorableSubscription(productId: ProductId = 'yearly'): void {
    this.restorableSubscription = createPaidPeriod(productId, Date.now());
  }

  expireSubscription(): void {
    this.subscription = null;
    this.emitStoreUpdate();
  }

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    this.emitStoreUpdate();
  }

  /** False behaves like a release build: only the manage and redeem pages work. */
  setStoreAvailable(isStoreAvailable: boolean): void {
    this.isStoreAvailable = isStoreAvailable;
    this.emitStoreUpdate();
  }

  setTrialEligible(isTrialEligible: boolean): void {
    this.isTrialEligible = isTrialEligible;
    this.emitStoreUpdate();
  }

  setPrices(prices: Record<ProductId, Price>): void {
    this.prices = prices;
    this.emitStoreUpdate();
  }

  setPurchaseOutcome(purchaseOutcome: PurchaseOutcome): void {
    this.purchaseOutcome = purchaseOutcome;
    this.emitter.emit('changed');
  }

  setCanOpenPages(canOpenPages: boolean): void {
    this.canOpenPages = canOpenPages;
    this.emitter.emit('changed');
  }

  /** True leaves every request unanswered until it is false again. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    if (!isPaused) this.pausedRequests.splice(0).forEach((resume) => resume());
    this.emitter.emit('changed');
  }

  private async waitForStore(): Promise<void> {
    if (this.isPaused) await new Promise<void>((resume) => this.pausedRequests.push(resume));
    if (!this.isStoreAvailable) throw new BillingError('storeUnavailable');
    if (this.isOffline) throw new BillingError('offline');
  }

  private createPurchasedSubscription(productId: ProductId): Subscription {
    // A change of plan keeps the current period.
    if (this.subscription) return { ...this.subscription, productId };
    if (!this.isTrialEligible) return createPaidPeriod(productId, Date.now());
    return { productId, periodType: 'trial', expiresAt: Date.now() + TRIAL_DURATION_MS };
  }

  private setSubscription(subscription: Subscription): void {
    this.subscription = subscription;
    this.isTrialEligible = false;
    this.emitStoreUpdate();
  }

  private readEntitlement(): Entitlement {
    const checkedAt = Date.now();
    if (!this.subscription) return { ...FREE_ENTITLEMENT, checkedAt };
    while (this.subscription.expiresAt <= checkedAt) {
      const { productId, expiresAt }: Subscription = this.subscription;
      this.subscription = createPaidPeriod(productId, expiresAt);
    }
    return { isPro: true, ...this.subscription, checkedAt };
  }

  private openPage(page: FakeBilling['openedPages'][number]): void {
    if (!this.canOpenPages) throw new BillingError('storeUnavailable');
    this.openedPages.push(page);
    this.emitter.emit('changed');
  }

  private emitStoreUpdate(): void {
    this.emitter.emit('storeUpdated');
    this.emitter.emit('changed');
  }
}
