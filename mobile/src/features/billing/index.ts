export { BillingProvider } from './BillingProvider';
export { PaywallScreen } from './PaywallScreen';
export { QuotaHint } from './QuotaHint';
export { SubscriptionSection } from './SubscriptionSection';
export { useRunWithQuota } from './useRunWithQuota';
