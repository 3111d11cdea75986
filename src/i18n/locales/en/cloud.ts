export const cloud = {
  title: 'Cloud link',
  skip: 'Skip',
  done: 'Done',
  linkProvider: (provider: string): string => `Link ${provider}`,
  relinkProvider: (provider: string): string => `Relink ${provider}`,
  providerLinked: (provider: string): string => `${provider} linked`,
  introduction: {
    title: 'Where should photos go?',
    message: 'Link the station’s drive, and each inspection lands in its own folder.',
    privacy: 'Rakurs sees only its own files',
    skipping: 'Link later if you like: photos will wait',
  },
  noProviders: {
    title: 'No drive is available yet',
    message: 'The Rakurs server is not set up for one. Ask whoever runs it.',
  },
  states: { linked: 'Linked', relinkRequired: 'No access', full: 'No space' },
  problems: {
    relinkRequired: {
      title: 'Relink cloud',
      message: 'Rakurs has lost access to the drive. Photos are safe, and upload once you relink.',
    },
    full: {
      title: 'Cloud full',
      message:
        'Free up space and empty the drive’s trash, or change the drive. Photos are safe, and uploads resume by themselves.',
    },
    fullWithFreeSpace: {
      title: 'Cloud full',
      message:
        'There is space now, and uploads retry by themselves. If they still fail, Yandex’s 30-day upload limit is used up: wait, or change the drive.',
    },
  },
  space: {
    used: (size: string): string => `${size} used`,
    free: (size: string, total: string): string => `${size} free of ${total}`,
    unavailable: 'The drive is not answering, so its free space is unknown.',
  },
  rootDirectory: {
    section: 'Where photos go',
    title: 'Root folder',
    open: { yandex: 'Open in Yandex Disk', google: 'Open in Google Drive' },
    label: 'Folder name',
    hint: 'New inspections go to this folder. Earlier ones stay where they are.',
    saved: 'Folder saved',
  },
  example: { title: 'Example', photos: '8 photos: entry and exit' },
  change: {
    title: 'Change drive',
    message:
      'Waiting and new inspections will go to the account you choose. Uploaded ones stay on the current drive.',
  },
  attempt: {
    waiting: {
      title: 'Waiting for your permission',
      message: 'Sign in on the page that opened and allow access.',
    },
    completing: { title: 'Linking the drive', message: 'This takes a few seconds.' },
    cancelled: { title: 'Linking cancelled', message: 'The page was closed. Nothing has changed.' },
    denied: {
      title: 'Access not allowed',
      message: 'Photos cannot upload without it. Try again and allow access.',
    },
    failed: 'Could not link the drive',
    browserUnavailable: 'The sign-in page did not open. Check that this phone has a browser.',
  },
  errors: {
    cloudScopeMissing: 'Access to files was not ticked. Try again and tick every permission.',
    cloudAccountUnsupported:
      'This account’s drive is blocked or over its limit. Choose another account.',
    cloudAuthorizationExpired: 'The sign-in page has expired. Try again.',
    cloudProviderNotConfigured: 'This drive is not available on the Rakurs server.',
    cloudUnavailable: 'The drive is not answering. Try again in a minute.',
    invalidRootDirectory: 'Enter a name of up to 100 characters, with no slash or colon.',
  },
};
