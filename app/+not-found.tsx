export { UnknownRouteScreen as default } from '../src/screens/fallback/UnknownRouteScreen';
