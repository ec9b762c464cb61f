export { ChallengeOutcomeScreen as default } from '@/features/challenges';
