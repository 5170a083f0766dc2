import type { ComponentProps, ReactElement } from 'react';
import { ListRow } from '../../../components/cards/ListRow';
import { Glyph, type GlyphName } from '../../../components/text/Glyph';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'leading'> {
  icon: GlyphName;
  isDestructive?: boolean;
}

export function SettingRow({ icon, isDestructive, ...row }: Props): ReactElement {
  const tone = isDestructive ? 'danger' : 'accent';
  return <ListRow {...row} leading={<Glyph name={icon} size={24} tone={tone} />} />;
}
