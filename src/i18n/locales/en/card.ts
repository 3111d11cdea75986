import type { CloudProvider } from '../../../api/types';
import { common } from './common';
import { formatPhotoCount } from './inspection';

export const card = {
  title: 'Inspection',
  acceptedAt: (time: string): string => `Accepted at ${time}`,
  distance: (distance: string): string => `Started ${distance} from the station`,
  expert: 'Expert',
  deletedExpert: 'Deleted account',
  note: 'Note',
  afterEntry: 'After entry',
  continueCapture: 'Continue capture',
  accept: 'Accept inspection',
  accepted: 'Inspection accepted',
  incomplete: {
    title: '8 of 8 photos required',
    message: (count: number): string => `${formatPhotoCount(count)} still to take.`,
  },
  files: 'Folder and files',
  openIn: (provider: CloudProvider): string => `Open in ${common.cloudProviders[provider]}`,
  edit: 'Edit plate and note',
  delete: 'Delete',
  deleteDraft: {
    action: 'Delete draft',
    title: 'Delete this draft?',
    message: (plate: string, count: number): string =>
      `The draft for ${plate}${count > 0 ? ` and its ${formatPhotoCount(count)}` : ''} will be deleted for good.`,
  },
  deleteAccepted: {
    action: 'Delete from this phone',
    title: 'Delete from this phone?',
    message: (plate: string): string =>
      `${plate} disappears from this phone’s log. Files on the drive stay in place, and unsent photos still upload.`,
  },
};
