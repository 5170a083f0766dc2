import type { ComponentProps, ReactElement } from 'react';
import { AppText } from './AppText';

const SHORT_NAME_LENGTH = 7;

/** A name in a tight row: large where it is short, else smaller and on two lines. */
export function ChildName({
  name,
  variant = 'heading',
  ...text
}: ComponentProps<typeof AppText> & { name: string }): ReactElement {
  const isShort = name.length <= SHORT_NAME_LENGTH;
  return (
    <AppText
      variant={isShort ? variant : 'strong'}
      numberOfLines={name.includes(' ') ? 2 : 1}
      {...text}
    >
      {name}
    </AppText>
  );
}
