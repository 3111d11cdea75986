export { StationNavigator as default } from '../../src/screens/navigation/StationNavigator';

export const unstable_settings = { anchor: '(tabs)' };
