import type { LaunchOptions } from './options';

export function formatSummary({
  port,
  previewUrl,
  apiUrl,
  fakesUrl,
  lanHost,
}: LaunchOptions): string {
  const phoneHint = lanHost
    ? `open exp://${lanHost}:${port} in Expo Go, on the same network`
    : 'restart with "npm run dev -- --lan"';
  return `
Rakurs is running.

  Preview            ${previewUrl}
  On a phone         ${phoneHint}
  API                ${apiUrl}
  Fake Yandex Disk   ${fakesUrl}/yandex
  Fake Google Drive  ${fakesUrl}/google

Sign in with any address. Its code appears here and at ${fakesUrl}/mail
`;
}
