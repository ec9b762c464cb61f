import { useGetEntitlement } from '@/api/generated';
import { useServices } from '@/services';

/** Returns null unless the subscription belongs to this device's store. */
export function useManagementUrl(): string | null {
  const { billing } = useServices();
  const entitlement = useGetEntitlement().data;

  return entitlement?.productId && billing?.store === entitlement.store
    ? billing.getManagementUrl(entitlement.productId)
    : null;
}
