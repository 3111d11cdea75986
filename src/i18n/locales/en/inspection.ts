import type { CloudProvider } from '../../../api/types';
import type { DelayReason } from '../../../domain/delay';
import { pluralizeEnglish } from '../../plural';
import { common } from './common';

export const formatPhotoCount = (count: number): string =>
  `${count} ${pluralizeEnglish(count, 'photo', 'photos')}`;

const delays: Record<DelayReason, { title: string; remedy: string }> = {
  offline: {
    title: 'Offline',
    remedy: 'The photos are safe on this phone and upload when the connection returns.',
  },
  wifiOnly: {
    title: 'Waiting for Wi-Fi',
    remedy: 'Connect to Wi-Fi, or turn off “Upload on Wi-Fi only”.',
  },
  serverUnreachable: {
    title: 'Cannot reach the server',
    remedy: 'The photos are safe on this phone. The app keeps trying.',
  },
  signedOut: { title: 'Signed out', remedy: 'Sign in to continue the upload.' },
  noCloud: {
    title: 'No cloud linked',
    remedy: 'Photos are kept safe, and upload once a drive is linked.',
  },
  relinkCloud: {
    title: 'Relink cloud',
    remedy: 'The drive has withdrawn access. Uploads continue once it is linked again.',
  },
  cloudFull: {
    title: 'Cloud full',
    remedy: 'Free some space on the drive, and uploads continue by themselves.',
  },
  cloudUploadLimit: {
    title: 'Monthly upload limit reached',
    remedy: 'The drive takes no more this month. Upgrade its plan or link another drive.',
  },
  driveUnavailable: {
    title: 'The drive is not responding',
    remedy: 'The photos are safe on our server, which keeps trying.',
  },
  driveRejected: {
    title: 'The drive refused a file',
    remedy: 'The photos are safe on our server. Check the folder on the drive, then retry.',
  },
  serverError: {
    title: 'A fault on our server',
    remedy: 'No photo is lost. The server keeps trying.',
  },
  subscriptionExpired: {
    title: 'Subscription has ended',
    remedy: 'The photos are safe on this phone and upload after renewal.',
  },
  storageLimitReached: {
    title: 'Too many photos are waiting',
    remedy: 'These stay on the phone until earlier ones reach the drive.',
  },
  notStationMember: {
    title: 'No access to the station',
    remedy: 'The photos are safe on this phone. Join the station again to upload them.',
  },
  otherPhone: {
    title: 'Waiting for another phone',
    remedy: 'The upload continues when the phone that took the photos is online.',
  },
  transferFailed: {
    title: 'Upload interrupted',
    remedy: 'The photos are safe on this phone. The app keeps trying.',
  },
  fileDamaged: {
    title: 'Retake needed',
    remedy: 'A photo’s file is missing or damaged. Take it again.',
  },
};

export const inspection = {
  phases: { entry: 'Entry', exit: 'Exit' },
  sides: { front: 'Front', rear: 'Rear', left: 'Left', right: 'Right' },
  statuses: {
    draft: 'Draft',
    waiting: 'Waiting',
    uploading: 'Uploading',
    uploaded: 'Uploaded',
    error: 'Error',
  },
  uploadStates: {
    local: 'On phone',
    queued: 'Queued',
    uploading: 'Sending',
    uploaded: 'On drive',
    failed: 'Failed',
  },
  plateLabel: (plate: string): string => `Plate ${plate}`,
  takenCount: (count: number): string => `${count} of 8 photos taken`,
  uploadedCount: (count: number, provider: CloudProvider | null): string =>
    `${count} of 8 on ${provider ? common.cloudProviders[provider] : 'the drive'}`,
  retake: 'Retake',
  backToLog: 'Back to log',
  nextActions: { entry: 'Shoot entry', exit: 'Shoot exit', review: 'Review' },
  delays,
  attempts: (count: number, nextTime: string): string =>
    `${count} failed ${pluralizeEnglish(count, 'attempt', 'attempts')}, next at ${nextTime}.`,
  askAdministrator: 'Tell your administrator.',
  setUpCloud: 'Set up the drive',
  renew: 'Renew',
  saveFailed: { title: 'Could not save', message: 'Free some space on the phone and try again.' },
  notFound: {
    title: 'Inspection not found',
    message: 'It was deleted from this phone, or belongs to another station.',
  },
  overridden: {
    title: 'A colleague retook the same photo',
    action: 'Got it',
    message: (slotNames: string): string =>
      `Their later shot was kept instead of yours: ${slotNames}.`,
  },
  lowStorage: {
    title: 'Phone storage is low',
    message: (freeSpace: string): string =>
      `Only ${freeSpace} left. Free some space so that new photos can be saved.`,
  },
  wrongClock: {
    title: 'The phone’s clock is wrong',
    message: (difference: string): string =>
      `It is off by ${difference}, and photos carry this time. Turn on automatic date and time.`,
  },
  stranded: {
    title: (count: number): string => `${formatPhotoCount(count)} not uploaded`,
    message:
      'They belong to your previous station and are safe on this phone. Send them to its administrator.',
    action: 'Share the photos',
    failure: 'Could not share the photos',
  },
};
