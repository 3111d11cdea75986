import { formatPhotoCount } from './inspection';

export const queue = {
  title: 'Upload queue',
  pendingCount: (count: number): string => `${formatPhotoCount(count)} not on the drive yet`,
  wifiOnly: 'Upload on Wi-Fi only',
  retryAll: 'Retry all',
  onPhone: 'On this phone',
  onOtherPhone: 'On another phone',
  onServer: 'On our server, waiting for the drive',
  progress: (percent: number): string => `${percent}% sent`,
  empty: {
    title: 'Everything is uploaded',
    message: 'Photos of accepted inspections appear here until the drive confirms them.',
  },
};
