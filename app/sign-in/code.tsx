export { CodeScreen as default } from '../../src/screens/signIn/CodeScreen';
