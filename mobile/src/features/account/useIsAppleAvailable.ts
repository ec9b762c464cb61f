import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services';

/** Returns undefined until the device has answered. */
export function useIsAppleAvailable(): boolean | undefined {
  const { appleSignIn } = useServices();
  const { data, isError } = useQuery({
    queryKey: ['appleSignInAvailability'],
    queryFn: () => appleSignIn.isAvailable(),
  });
  return isError ? false : data;
}
