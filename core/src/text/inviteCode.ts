import { parseServerAddress } from './serverAddress';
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
/** Chat apps add a query of their own before the `#`. */
const CODE_IN_LINK = /\/katil(?:\/?(?:\?[^#\s]*)?#|\/)([^/?#]+)/;

/** Finds the code in whatever was typed or pasted, a whole share message included. */
export function parseInviteCode(text: string): string | null {
  const folded = foldCase(normalizeText(text));
  // The exact form goes first: a message about "Family Demirler" must not pass for a code.
  const match = EXACT_CODE.exec(folded) ?? TYPED_CODE.exec(folded) ?? BARE_CODE.exec(folded);
  return match && INVITE_PREFIX + match.slice(1).join('').toUpperCase();
}

/** A browser sends nothing after the `#`, so no proxy can log the code. */
export const inviteLinkOf = (server: string, code: string): string => `${server}/katil#${code}`;

/** Opens the phone app. It never leaves the phone, so its code stands where every release looks. */
export const appLinkOf = (server: string, code: string): string =>
  `ailepanosu://katil/${code}?sunucu=${server}`;

/** Reads both kinds of link, and those with the code in their path. */
export function parseInviteLink(link: string): { code: string; server: string | null } | null {
  const code = parseInviteCode(CODE_IN_LINK.exec(foldCase(link))?.[1] ?? '');
  return code === null ? null : { code, server: parseServerAddress(link) };
}
