export { challengeCollection, type Challenge } from './challenge';
export { ChallengeList } from './ChallengeList';
export { ChallengeOutcomeScreen } from './ChallengeOutcomeScreen';
export { CHALLENGE_ICONS } from './ChallengePicker';
export { ChallengeSummary } from './ChallengeSummary';
export { ChallengeTracker } from './ChallengeTracker';
export { settleChallenges } from './rules';
