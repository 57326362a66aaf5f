import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type StoreOffer = {
  productId: string;
  price: string;
  /** The free trial that this buyer may take, in ISO 8601 such as `P1W`, or empty. */
  trialPeriod: string;
  /** Google Play's name for one offer of a product. Empty on iOS. */
  offerToken: string;
};

export type StorePurchase = {
  productId: string;
  token: string;
  /** `purchased`, or why it grants nothing: `pending`, `suspended` or `unverified`. */
  state: string;
  /** Acknowledged on Google Play, or finished on the App Store. */
  finished: boolean;
  /** Only the App Store tells the device. */
  trialEndsMs?: number;
};

/** StoreKit 2 or Play Billing. A rejection's code is `cancelled`, `owned`, `offline` or `refused`. */
export interface Spec extends TurboModule {
  getOffers(subscriptionIds: string[], oneTimeIds: string[]): Promise<StoreOffer[]>;
  /** For a product that `getOffers` returned. Resolves with false while payment is pending. */
  buy(productId: string, offerToken: string, replacedToken: string): Promise<boolean>;
  getPurchases(): Promise<StorePurchase[]>;
  finish(token: string): Promise<void>;
  /** Fetches the account's purchases afresh, which on iOS asks the user to sign in. */
  sync(): Promise<void>;
  /** Starts `onPurchasesChanged`. */
  watch(): void;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
