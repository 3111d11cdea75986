export { StackNavigator as default } from '../../src/screens/navigation/StackNavigator';

export const unstable_settings = { anchor: 'index' };
