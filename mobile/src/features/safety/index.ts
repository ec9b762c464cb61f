export { isCrisisText } from './crisis';
export { CrisisNotice } from './CrisisNotice';
