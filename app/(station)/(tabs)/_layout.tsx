export { TabNavigator as default } from '../../../src/screens/navigation/TabNavigator';
