import { parseServerAddress } from './serverAddress';
import { foldCase, normalizeText } from './turkish';

export const INVITE_PREFIX = 'FAMILY-';
export const INVITE_LENGTH = 8;
/** New codes leave out I and O, which people read as 1 and 0. Typed codes may hold any of A–Z. */
export const INVITE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const GAP = '[\\s_\\-\\u2010-\\u2015\\u2212]{0,4}';
const CHARACTER = '[a-z2-9]';
/** People group a code that is read out to them as they please. */
const GROUPED = `(${CHARACTER}(?:${GAP}${CHARACTER}){${INVITE_LENGTH - 1}})`;
const END = '(?![a-z0-9çğöşü])';
/** The last one, since a family's name or a host like family-calendar.example can come first. */
const EXACT_CODE = new RegExp(`^[\\s\\S]*family-(${CHARACTER}{${INVITE_LENGTH}})${END}`);
const TYPED_CODE = new RegExp(`family${GAP}${GROUPED}${END}`);
const BARE_CODE = new RegExp(`^(?!family)${GROUPED}$`);
const INVITE_PATH = /\/katil(?:[/?#]|$)/;
/** Chat apps add a query of their own before the `#`. */
const CODE_IN_LINK = /\/katil(?:\/?(?:\?[^#\s]*)?#|\/)([^/?#]+)/;

/** Finds the code in whatever was typed or pasted, a whole share message included. */
export function parseInviteCode(text: string): string | null {
  const folded = foldCase(normalizeText(text));
  // The exact form goes first: a message about "Family Demirler" must not pass for a code.
  const found = (EXACT_CODE.exec(folded) ?? TYPED_CODE.exec(folded) ?? BARE_CODE.exec(folded))?.[1];
  return found ? INVITE_PREFIX + found.replace(/[^a-z2-9]/g, '').toUpperCase() : null;
}

/** A browser sends nothing after the `#`, so no proxy can log the code. */
export const inviteLinkOf = (server: string, code: string): string => `${server}/katil#${code}`;

/** Opens the phone app. It never leaves the phone, so its code stands where every release looks. */
export const appLinkOf = (server: string, code: string): string =>
  `ailepanosu://katil/${code}?sunucu=${server}`;

/** True also where the code is cut off. */
export const isInviteLink = (link: string): boolean => INVITE_PATH.test(foldCase(link));

/** Reads both kinds of link, and those with the code in their path. */
export function parseInviteLink(link: string): { code: string; server: string | null } | null {
  const code = parseInviteCode(CODE_IN_LINK.exec(foldCase(link))?.[1] ?? '');
  return code === null ? null : { code, server: parseServerAddress(link) };
}
