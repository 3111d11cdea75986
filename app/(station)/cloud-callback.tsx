export { CloudCallbackScreen as default } from '../../src/screens/cloud/CloudCallbackScreen';
