export { StationScreen as default } from '../../src/screens/station/StationScreen';
