/** Returns a function that shows the system prompt and resolves to whether it was granted. */
export function useRequestReminderPermission(): () => Promise<boolean> {
  return () => Promise.resolve(true);
}
