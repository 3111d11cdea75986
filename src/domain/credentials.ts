export const SIGN_IN_CODE_LENGTH = 6;
const INVITE_CODE_LENGTH = 8;

const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@([\p{L}\d-]+\.)+[\p{L}\d-]{2,}$/u;
const SIGN_IN_CODE_PATTERN = /\b(\d{3})[\s-]?(\d{3})\b/;

/** Returns null unless `input` has the shape of an address. Keyboards add spaces after full stops. */
export function parseEmail(input: string): string | null {
  const email = input.replace(/\s/g, '').toLowerCase();
  return EMAIL_PATTERN.test(email) ? email : null;
}

/** Finds a whole sign-in code in pasted text, such as the subject of the mail. */
export function findSignInCode(text: string): string | null {
  return SIGN_IN_CODE_PATTERN.exec(text)?.slice(1).join('') ?? null;
}

/** Returns null for a wrong length, so that a typo costs none of the attempts that the server allows. */
export function parseInviteCode(input: string): string | null {
  // A pasted invitation has the code after its last colon.
  const codeText = input.slice(input.lastIndexOf(':') + 1);
  const code = codeText.replace(/[^\p{L}\d]/gu, '').toUpperCase();
  return code.length === INVITE_CODE_LENGTH ? code : null;
}

/** Splits the code into halves, which are easier to read aloud. */
export function formatInviteCode(code: string): string {
  const middleIndex = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, middleIndex)} ${code.slice(middleIndex)}`;
}
