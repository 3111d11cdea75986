export { QueueScreen as default } from '../../../src/screens/queue/QueueScreen';
