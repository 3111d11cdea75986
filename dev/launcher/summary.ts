import { DEMO_ADMINISTRATOR_EMAIL, DEMO_EXPERT_EMAIL, REJECTED_PLATE } from '../demo/demoData';
import type { LaunchOptions } from './options';

const TEST_LOGINS = `Test logins:

  ${DEMO_ADMINISTRATOR_EMAIL}     administrator of the demo station
  ${DEMO_EXPERT_EMAIL}   its expert
  any other address    a new user

${REJECTED_PLATE} fails on purpose: press "Clear faults" on the fake Yandex Disk, then Retry.`;

export function formatSummary(
  { port, previewUrl, apiUrl, fakesUrl, lanHost }: LaunchOptions,
  seedingResult: PromiseSettledResult<void>,
): string {
  const phoneHint = lanHost
    ? `open exp://${lanHost}:${port} in Expo Go, on the same network`
    : 'restart with "npm run dev -- --lan"';
  return `
Rakurs is running.

  Preview              ${previewUrl}
  On a phone           ${phoneHint}
  API                  ${apiUrl}
  Fake Yandex Disk     ${fakesUrl}/yandex
  Fake Google Drive    ${fakesUrl}/google

${seedingResult.status === 'fulfilled' ? TEST_LOGINS : `No demo station: ${seedingResult.reason.message}.`}
Ask for a sign-in code in the app. It then appears below, and at ${fakesUrl}/mail
`;
}
