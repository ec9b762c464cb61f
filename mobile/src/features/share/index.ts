export { ShareButton } from './ShareButton';
export { ShareScreen } from './ShareScreen';
