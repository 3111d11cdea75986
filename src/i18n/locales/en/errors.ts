/** Messages for the error codes that any request can return. */
export const errors = {
  unreachable: 'Cannot reach the server. Check the connection and try again.',
  timeout: 'The server is slow to answer. Try again.',
  internal: 'Something failed on our side. Try again in a minute.',
  invalidRequest: 'The server did not accept this. Check what you entered.',
  unauthenticated: 'Your sign-in has expired. Sign in again.',
  notStationMember: 'You are no longer a member of this station.',
  administratorRequired: 'Only the station administrator can do this.',
  tooManyRequests: 'Too many tries. Wait a little and try again.',
};
