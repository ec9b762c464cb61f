export { CrisisNotice } from './CrisisNotice';
