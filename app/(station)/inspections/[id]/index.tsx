export { InspectionCardScreen as default } from '../../../../src/screens/card/InspectionCardScreen';
