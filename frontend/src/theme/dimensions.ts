export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;
export type Gap = keyof typeof space;

export const radii = { field: 12, tile: 16, chip: 22, button: 24, card: 28, bar: 30, round: 999 };

export const sizes = {
  line: 1.5,
  touch: 44,
  childTouch: 64,
  field: 48,
  button: 56,
  picture: 52,
  /** The widest that a column of text or a form grows. */
  column: 680,
  /** The widest that a page of several columns grows. */
  spread: 1180,
  sheet: 480,
  sidebar: 232,
  /** From this shortest side, the tabs become a sidebar. */
  wideFrom: 600,
  /** Under this height, whatever can scroll away does. */
  shortUnder: 620,
} as const;
