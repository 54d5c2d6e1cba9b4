export { useSettingsSync } from './hooks/useSettingsSync';
export { AccountScreen } from './screens/AccountScreen';
export { AttributionsScreen } from './screens/AttributionsScreen';
export { ChangeEmailScreen } from './screens/ChangeEmailScreen';
export { ContactDetailsScreen } from './screens/ContactDetailsScreen';
export { PrivacyScreen } from './screens/PrivacyScreen';
export { SignInScreen } from './screens/SignInScreen';
