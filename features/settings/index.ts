export { PrivacyScreen } from './screens/privacy-screen';
export { SettingsScreen } from './screens/settings-screen';
