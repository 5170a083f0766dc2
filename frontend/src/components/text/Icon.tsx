import type { ReactElement } from 'react';
import { usePalette, type IconName, type Tone } from '../../theme';
import { IconGlyph } from './IconGlyph';

export type { IconName };

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decoration: whatever holds it carries the label. */
export function Icon({ name, size = 22, tone = 'text' }: Props): ReactElement {
  return <IconGlyph aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
