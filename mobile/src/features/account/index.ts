export { AccountSection } from './AccountSection';
export { SignInScreen } from './SignInScreen';
