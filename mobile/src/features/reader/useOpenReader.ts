import { useRouter } from 'expo-router';

/** Returns the function that opens the reader, at `ayah` or else at the surah's heading. */
export function useOpenReader(): (position: { surah: number; ayah?: number }) => void {
  const router = useRouter();
  return ({ surah, ayah }) =>
    router.push({
      pathname: '/surah/[surahNumber]',
      params: { surahNumber: surah, ...(ayah && { ayah }) },
    });
}
