import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildAccount } from '../../testing/accounts';
import { advanceTime, pressButton } from '../../testing/actions';
import { renderApp } from '../../testing/renderApp';
import { createProblemResponse } from '../../testing/stubServer';

const NEW_USER_RESPONSE = { token: 'new-token', account: buildAccount({ station: null }) };

async function renderCodeScreen(createResponse: () => unknown = () => NEW_USER_RESPONSE) {
  const submittedCodes: string[] = [];
  const app = await renderApp({
    url: '/sign-in/code?email=admin@example.com',
    account: null,
    routes: {
      'POST /auth/code': () => {},
      'POST /auth/verify': async (request) => {
        submittedCodes.push((await request.json()).code);
        return createResponse();
      },
    },
  });
  return { ...app, submittedCodes };
}

function getCells() {
  return screen.getAllByLabelText('Digit of the code');
}

function getCellValues() {
  return getCells().map((cell) => cell.props.value);
}

/** A native edit calls both handlers in one batch. */
async function editCell(index: number, text: string) {
  const { onChange, onChangeText } = getCells()[index]!.props;
  act(() => {
    onChange({ nativeEvent: { text } });
    onChangeText(text);
  });
  await advanceTime();
}

function pressBackspace(index: number) {
  fireEvent(getCells()[index]!, 'focus');
  fireEvent(getCells()[index]!, 'keyPress', { nativeEvent: { key: 'Backspace' } });
}

test('Backspace in an empty cell erases the previous digit', async () => {
  await renderCodeScreen();
  await editCell(0, '1');

  pressBackspace(1);

  expect(getCellValues().join('')).toBe('');
});

test('Backspace after a skipped cell keeps the typed digits', async () => {
  await renderCodeScreen();
  await editCell(0, '1');

  pressBackspace(3);

  expect(getCellValues().join('')).toBe('1');
});

test('submits the code after its sixth digit', async () => {
  const { submittedCodes } = await renderCodeScreen();

  for (const [index, digit] of [...'012345'].entries()) await editCell(index, digit);

  expect(submittedCodes).toEqual(['012345']);
});

test.each(['654321', '654 321 ', '654321 is your Rakurs sign-in code'])(
  'pasting %j fills all cells and submits once',
  async (text) => {
    const { submittedCodes } = await renderCodeScreen(() => new Promise(() => {}));
    await editCell(0, '9');

    await editCell(1, text);

    expect(getCellValues()).toEqual([...'654321']);
    expect(submittedCodes).toEqual(['654321']);
  },
);

test('two digits in one cell are distributed over two cells', async () => {
  await renderCodeScreen();

  await editCell(0, '12');

  expect(getCellValues()).toEqual(['1', '2', '', '', '', '']);
});

test('a new user continues to station setup', async () => {
  const { router } = await renderCodeScreen();

  await editCell(0, '654321');

  expect(router.getPathname()).toBe('/station-setup');
});

test('a member continues to the log with a stored token', async () => {
  const { router, device } = await renderCodeScreen(() => ({
    token: 'new-token',
    account: buildAccount(),
  }));

  await editCell(0, '654321');

  expect(router.getPathname()).toBe('/');
  expect(await device.tokenStore.readToken()).toBe('new-token');
});

test('a wrong code is explained and cleared', async () => {
  await renderCodeScreen(() => createProblemResponse(400, 'wrongSignInCode'));

  await editCell(0, '654321');

  expect(await screen.findByText(/^Wrong code/)).toBeOnTheScreen();
  expect(getCellValues().join('')).toBe('');
});

test.each([
  [400, 'expiredSignInCode', 'This code has expired. Ask for a new one.'],
  [429, 'tooManyCodeAttempts', 'Too many wrong tries. Ask for a new code.'],
] as const)('%i %s offers a new code at once', async (status, code, expectedText) => {
  await renderCodeScreen(() => createProblemResponse(status, code));

  await editCell(0, '654321');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('the code can be submitted again after a network failure', async () => {
  const { submittedCodes } = await renderCodeScreen(() => Promise.reject(new TypeError()));
  await editCell(0, '654321');
  await screen.findByText(/^Cannot reach the server/);

  await pressButton('Sign in');

  expect(submittedCodes).toEqual(['654321', '654321']);
});

test('resending after the countdown restarts it', async () => {
  const { requestLog } = await renderCodeScreen();
  await advanceTime(60_000);

  await pressButton('Send a new code');

  expect(await screen.findByText('You can ask for a new code in 60 s')).toBeOnTheScreen();
  expect(requestLog).toEqual(['POST /auth/code']);
});
