import { pluralizeEnglish } from '../../plural';

export const settings = {
  roles: { admin: 'Administrator', expert: 'Expert' },
  sections: {
    station: 'Station',
    team: 'Team',
    appearance: 'Appearance',
    app: 'App',
    account: 'Account',
  },
  cloud: {
    title: 'Cloud drive',
    notLinked: 'No cloud linked',
    states: { linked: 'Linked', relinkRequired: 'Relink cloud', full: 'Cloud full' },
  },
  invite: {
    label: 'Team invite code',
    copy: 'Copy',
    copied: 'Invite code copied',
    /** Ends with a colon and the code, so that `parseInviteCode` accepts the whole text. */
    invitation: (stationName: string, code: string): string =>
      `Join ${stationName} in the Rakurs app. Sign in with your e-mail and enter the invite code: ${code}`,
    regenerate: 'Change the code',
    regenerateTitle: 'Change the invite code?',
    regenerateMessage: (code: string): string =>
      `Nobody will be able to join with ${code} any more. Experts who have already joined stay.`,
    regenerated: 'Invite code changed',
  },
  experts: {
    emptyTitle: 'No experts yet',
    emptyMessage: 'Send them the code. They appear here once they join.',
    loadFailed: 'Could not load the experts',
    removeLabel: (email: string): string => `Remove ${email}`,
    removeTitle: 'Remove this expert?',
    removeMessage: (email: string): string =>
      `${email} loses access at once, and photos still on their phone stop uploading. Their inspections stay in the log. The invite code changes.`,
    remove: 'Remove expert',
    removed: 'Expert removed',
    alreadyRemoved: 'This expert has already left the team.',
  },
  theme: { label: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  language: { label: 'Language', system: 'System' },
  storage: { title: 'Photos on this phone', hint: 'Deleted 7 days after upload' },
  version: (version: string): string => `Rakurs, version ${version}`,
  unsentPhotos: (count: number): string =>
    `${count} ${pluralizeEnglish(count, 'photo has', 'photos have')} not reached the drive`,
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: (email: string): string => `To sign in again you will need a code sent to ${email}.`,
    unsentMessage:
      'Photos stay on this phone, and upload when you or a colleague from this station signs in.',
  },
  deletion: {
    action: 'Request account deletion',
    title: 'Delete your account?',
    userMessage: 'Your e-mail address is deleted from our server. This cannot be undone.',
    expertMessage:
      'Your e-mail address is deleted, and you lose access to the station. Your inspections stay in its log, without an author. This cannot be undone.',
    expertUnsentMessage: 'Uploads from this phone stop. Let them finish first.',
    confirm: 'Delete account',
    stationTitle: 'Delete your account and station?',
    stationMessage:
      'The log, the experts’ accounts, the receipts and any paid time are deleted for good. Files already on your drive stay there.',
    stationUnsentMessage: 'Deleting the station cancels all uploads for good.',
    countFailed: 'Could not check for photos that have not reached the drive',
    nameHint: (name: string): string => `To confirm, type: ${name}`,
    nameMismatch: (name: string): string => `The name does not match. Type: ${name}`,
    stationConfirm: 'Delete account and station',
    deleted: 'Account deleted',
  },
};
