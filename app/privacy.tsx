export { PrivacyScreen as default } from '../src/screens/legal/PrivacyScreen';
