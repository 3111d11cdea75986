import { screen } from 'expo-router/testing-library';

import { buildAccount } from '../../testing/accounts';
import { fillField, pressButton } from '../../testing/actions';
import { renderApp } from '../../testing/renderApp';
import { createProblemResponse } from '../../testing/stubServer';

async function submitInviteCode(input: string) {
  const app = await renderApp({
    account: buildAccount({ station: null }),
    routes: {
      'POST /stations/join': async (request) =>
        (await request.json()).inviteCode === 'K7M4X9PA'
          ? buildAccount({ user: { role: 'expert' } })
          : createProblemResponse(400, 'unknownInviteCode'),
    },
  });
  await pressButton(/Join with an invite code/);
  fillField('Invite code', input);
  await pressButton('Join station');
  return app;
}

test('a code in lower case with spaces opens the log', async () => {
  const { router } = await submitInviteCode(' k7m4 x9pa ');

  expect(router.getPathname()).toBe('/');
});

test('a code of the wrong length is not sent', async () => {
  const { requestLog } = await submitInviteCode('K7M4');

  expect(screen.getByText('The code has exactly eight letters and digits.')).toBeOnTheScreen();
  expect(requestLog).not.toContain('POST /stations/join');
});

test('an unknown code is explained', async () => {
  await submitInviteCode('AAAAAAAA');

  expect(await screen.findByText(/^No station has this code/)).toBeOnTheScreen();
});
