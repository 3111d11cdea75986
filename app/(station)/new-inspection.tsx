export { NewInspectionScreen as default } from '../../src/screens/newInspection/NewInspectionScreen';
