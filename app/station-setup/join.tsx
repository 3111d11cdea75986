export { JoinStationScreen as default } from '../../src/screens/stationSetup/JoinStationScreen';
