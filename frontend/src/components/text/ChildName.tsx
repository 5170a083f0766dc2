import type { ComponentProps, ReactElement } from 'react';
import { Copy } from './Copy';

const SHORT_NAME_LENGTH = 7;

/** A name in a tight row: large where it is short, else smaller and on two lines. */
export function ChildName({
  name,
  variant = 'heading',
  ...copy
}: ComponentProps<typeof Copy> & { name: string }): ReactElement {
  const isShort = name.length <= SHORT_NAME_LENGTH;
  return (
    <Copy
      variant={isShort ? variant : 'strong'}
      numberOfLines={name.includes(' ') ? 2 : 1}
      {...copy}
    >
      {name}
    </Copy>
  );
}
