import { useUpdateProfile } from '@/features/profile';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';

/** The step is stored in the profile, so onboarding resumes there after a force-quit. */
export function useMoveToStep(): (stepNumber: number) => void {
  const updateProfile = useUpdateProfile();
  const reportSaveFailure = useReportSaveFailure();
  return (onboardingStep) => void updateProfile({ onboardingStep }).catch(reportSaveFailure);
}
