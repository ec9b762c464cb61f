import { useRouter } from 'expo-router';

/** Returns a function that leaves the screen, to Today when a deep link left no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
