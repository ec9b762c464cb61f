export { AccountSection } from './AccountSection';
export { RestoreAccountButton } from './RestoreAccountButton';
export { SignInScreen } from './SignInScreen';
