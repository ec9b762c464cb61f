export { ChallengeSummary } from './ChallengeSummary';
export { ChallengeTracker } from './ChallengeTracker';
