export const capture = {
  guides: {
    front: 'front, plate visible',
    rear: 'rear, plate visible',
    left: 'left side',
    right: 'right side',
  },
  registryHints: {
    'entry-1': 'For EAISTO, include one side and the expert',
    'exit-2': 'For EAISTO, include the other side and the expert',
  },
  retakeHint: 'A new photo replaces the current one',
  shutter: 'Take photo',
  cancelCountdown: 'Cancel the timer',
  torch: 'Torch',
  selfTimer: (seconds: number): string =>
    seconds > 0 ? `Self-timer: ${seconds} seconds` : 'Self-timer: off',
  seconds: (seconds: number): string => `${seconds} s`,
  keep: 'Keep',
  preview: 'The photo just taken',
  taken: 'taken',
  saving: 'Saving…',
  cameraStarting: 'Starting the camera…',
  cameraError: {
    title: 'The camera did not start',
    message: 'Close other apps that use the camera, and try again.',
  },
  permissionRequest: {
    title: 'Allow the camera',
    message: 'Rakurs needs it to photograph the vehicle. Photos do not go to your gallery.',
    action: 'Continue',
  },
  permissionDenied: {
    title: 'No access to the camera',
    message:
      'Rakurs cannot photograph the vehicle without it. Allow the camera in the phone’s settings; this inspection is saved.',
  },
  entryComplete: {
    title: 'Entry is finished',
    message: 'All four photos are saved. Shoot the exit when the vehicle has been inspected.',
    shootExit: 'Shoot exit now',
  },
};
