export { StationSetupScreen as default } from '../../src/screens/stationSetup/StationSetupScreen';
