export { CloudLinkScreen as default } from '../../src/screens/cloud/CloudLinkScreen';
