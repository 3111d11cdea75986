export { PhotoViewerScreen as default } from '../../../../src/screens/viewer/PhotoViewerScreen';
