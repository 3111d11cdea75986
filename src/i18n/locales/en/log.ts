import { pluralizeEnglish } from '../../plural';
import { formatPhotoCount } from './inspection';

const formatDayCount = (count: number): string =>
  `${count} ${pluralizeEnglish(count, 'day', 'days')}`;

export const log = {
  account: (email: string): string => `Signed in as ${email}`,
  search: 'Search by plate',
  clearSearch: 'Clear search',
  filters: { all: 'All', draft: 'Draft', waiting: 'Waiting', uploaded: 'Uploaded', error: 'Error' },
  inProgress: 'In progress',
  today: 'Today',
  yesterday: 'Yesterday',
  newInspection: 'New inspection',
  empty: {
    title: 'No inspections yet',
    message:
      'Take four photos at entry and four at exit. Rakurs names them and sends them to the drive.',
  },
  noMatch: {
    title: 'Nothing found',
    message: 'Check the plate, or choose another filter.',
    action: 'Show all',
  },
  olderFailed: 'Could not load older inspections',
  unsentCount: (count: number): string => `${formatPhotoCount(count)} waiting on this phone`,
  worksOffline: 'You can keep shooting',
  openInspection: 'Open the inspection',
  accessEnding: {
    trial: (dayCount: number): string => `The trial ends in ${formatDayCount(dayCount)}`,
    paid: (dayCount: number): string => `The subscription ends in ${formatDayCount(dayCount)}`,
  },
  readOnly: { title: 'Read-only mode', message: 'New inspections need a subscription.' },
  renewPrompt: {
    title: 'Renew to start an inspection',
    message:
      'Your access period has ended. The log stays open, drafts can be finished, and photos keep uploading.',
    askAdministrator: (email: string): string => `Ask your administrator to renew:\n${email}`,
    dismiss: 'Not now',
  },
};
