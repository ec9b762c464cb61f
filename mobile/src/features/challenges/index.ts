export { ChallengeSummary } from './ChallengeSummary';
export { ChallengeTracker } from './ChallengeTracker';
export { challengeCollection, type Challenge } from './challenge';
