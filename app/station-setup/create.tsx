export { CreateStationScreen as default } from '../../src/screens/stationSetup/CreateStationScreen';
