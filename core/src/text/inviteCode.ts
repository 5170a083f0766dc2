import { foldCase, normalizeText } from './turkish';

export const INVITE_PREFIX = 'FAMILY-';
export const INVITE_LENGTH = 8;
/** New codes leave out I and O, which people read as 1 and 0. Typed codes may hold any of A–Z. */
export const INVITE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const GAP = '[\\s_\\-\\u2010-\\u2015\\u2212]{0,4}';
const HALF = '([a-z2-9]{4})';
const END = '(?![a-z0-9çğöşü])';
/** The last one, since a family's name or a host like family-calendar.example can come first. */
const EXACT_CODE = new RegExp(`^[\\s\\S]*family-${HALF}${HALF}${END}`);
const TYPED_CODE = new RegExp(`family${GAP}${HALF}${GAP}${HALF}${END}`);
const BARE_CODE = new RegExp(`^(?!family)${HALF}${GAP}${HALF}$`);

/** Finds the code in whatever was typed or pasted, a whole share message included. */
export function parseInviteCode(text: string): string | null {
  const folded = foldCase(normalizeText(text));
  // The exact form goes first: a message about "Family Demirler" must not pass for a code.
  const match = EXACT_CODE.exec(folded) ?? TYPED_CODE.exec(folded) ?? BARE_CODE.exec(folded);
  return match && INVITE_PREFIX + match.slice(1).join('').toUpperCase();
}

/** `base` is the server's public address, or the app's own `ailepanosu://`. */
export function inviteLinkOf(base: string, code: string): string {
  return `${base.endsWith('/') ? base : `${base}/`}katil/${code}`;
}
