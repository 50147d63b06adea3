import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type StoreOffer = {
  /** `monthly` or `yearly`. */
  plan: string;
  displayPrice: string;
  priceMicros: number;
  currencyCode: string;
  isTrialEligible: boolean;
};

export type StorePurchase = {
  /** `purchased`, `pending` or `cancelled`. */
  outcome: string;
  /** Present when `outcome` is `purchased`. */
  token?: string;
};

/** StoreKit 2 and Play Billing. A token is Apple's signed transaction or Google's purchase token. */
export interface Spec extends TurboModule {
  getOffers(): Promise<StoreOffer[]>;
  purchase(plan: string, accountToken: string): Promise<StorePurchase>;
  getEntitlementTokens(): Promise<string[]>;
  syncPurchases(): Promise<void>;
  finishPurchase(token: string): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
  /** Starts `onPurchaseUpdated`. Further calls change nothing. */
  observePurchases(): void;
  readonly onPurchaseUpdated: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
