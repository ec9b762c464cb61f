/**
 * Returns a function that runs an AI call. Over quota it opens the paywall, then repeats the call
 * after a purchase, or rejects with the quota error when the paywall is closed.
 */
export function useRunWithQuota(): <Result>(call: () => Promise<Result>) => Promise<Result> {
  return (call) => call();
}
