export { usePurchaseRecovery } from './hooks/use-purchase-recovery';
export { recoverPurchases } from './purchases';
export { useCreditCatalog } from './queries';
export { CreditsScreen } from './screens/credits-screen';
