export { LicensesScreen as default } from '../src/screens/legal/LicensesScreen';
