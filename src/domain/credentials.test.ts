import { findSignInCode, formatInviteCode, parseEmail, parseInviteCode } from './credentials';

test.each([
  [' Admin@Example.COM\n', 'admin@example.com'],
  ['pto. admin@example. com', 'pto.admin@example.com'],
  ['admin+pto@mail.example.com', 'admin+pto@mail.example.com'],
  ['admin@Пример.РФ', 'admin@пример.рф'],
])('parseEmail normalizes %j', (input, expected) => {
  expect(parseEmail(input)).toBe(expected);
});

test.each([
  '',
  'admin',
  'admin@example',
  'admin@example,com',
  'a@b@example.com',
  'админ@example.com',
])('parseEmail rejects %j', (input) => {
  expect(parseEmail(input)).toBeNull();
});

test.each([
  '012345',
  ' 012345\n',
  '012 345',
  '012-345',
  '012345 — код для входа в Ракурс',
  'Код: 012345. Действует 10 минут',
])('findSignInCode finds the code in %j', (text) => {
  expect(findSignInCode(text)).toBe('012345');
});

test.each(['', '1', '12345', '1234567'])('findSignInCode finds no code in %j', (text) => {
  expect(findSignInCode(text)).toBeNull();
});

test.each([
  'k7m4x9pa',
  ' K7M4 X9PA\n',
  'K7M4-X9PA',
  'Join ПТО: Север in Rakurs. Invite code: K7M4X9PA',
])('parseInviteCode normalizes %j', (input) => {
  expect(parseInviteCode(input)).toBe('K7M4X9PA');
});

test.each(['', 'K7M4X9P', 'K7M4X9PAA'])('parseInviteCode rejects %j', (input) => {
  expect(parseInviteCode(input)).toBeNull();
});

test('formatInviteCode splits the code into halves', () => {
  expect(formatInviteCode('K7M4X9PA')).toBe('K7M4 X9PA');
});
