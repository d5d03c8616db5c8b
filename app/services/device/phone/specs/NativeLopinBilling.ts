import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativePurchase = {
  productId: string;
  /** Apple's transaction id, or Google's purchase token. */
  transactionId: string;
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: string;
};

export type NativeOutcome = {
  /** `purchased`, `pending` or `cancelled`. Any other end rejects. */
  status: string;
  purchase?: NativePurchase;
};

/** StoreKit 2 on iOS, Play Billing on Android. Only Google needs `isSubscription`. */
export interface Spec extends TurboModule {
  /** Null when the store does not sell the product. */
  getPrice(productId: string, isSubscription: boolean): Promise<string | null>;
  purchase(
    productId: string,
    isSubscription: boolean,
    accountId: string,
  ): Promise<NativeOutcome>;
  restore(): Promise<NativePurchase[]>;
  getUnfinished(): Promise<NativePurchase[]>;
  finish(transactionId: string, isSubscription: boolean): Promise<void>;
  readonly onPurchase: CodegenTypes.EventEmitter<NativePurchase>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LopinBilling');
