import { makeRedirectUri } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';

/** The query with which the server redirects to the app. */
export type CallbackParams = { completionCode?: string; error?: string };

export class ConsentError extends Error {
  /** `reason` is `cancelled`, `browserUnavailable` or the `error` of the callback. */
  constructor(
    readonly reason: string | undefined,
    options?: ErrorOptions,
  ) {
    super(`Consent failed: ${reason}`, options);
  }
}

export async function openConsentPage(authorizationUrl: string): Promise<CallbackParams> {
  const redirectUri = makeRedirectUri({ path: 'cloud-callback' });
  const result = await openAuthSessionAsync(authorizationUrl, redirectUri).catch(
    (cause: unknown) => {
      throw new ConsentError('browserUnavailable', { cause });
    },
  );
  if (result.type !== 'success') throw new ConsentError('cancelled');
  return Object.fromEntries(new URL(result.url).searchParams);
}
