/** The phone's own clock, which may be wrong. */
export function phoneNow(): number {
  return Date.now();
}

export function phoneTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
