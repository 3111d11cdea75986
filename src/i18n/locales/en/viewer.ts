export const viewer = {
  previous: 'Previous photo',
  next: 'Next photo',
  loading: 'Loading the full photo…',
  thumbnailOnly: 'Only a small copy is available now',
  unavailable: 'This photo is not available now',
  shareFailed: 'Could not get the photo. Check the connection.',
};
