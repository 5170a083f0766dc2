import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { NamedPicture } from '../../content/pictures';
import { PillButton } from '../buttons/PillButton';
import { PictureTile } from '../cards/PictureTile';
import { TILE_PICTURE_SIZE, TileField } from './TileField';
import type { FieldProps } from './useField';

const SHOWN_AT_FIRST = 12;

interface Props<Values extends FieldValues> extends Pick<
  FieldProps<Values, string>,
  'control' | 'name'
> {
  pictures: readonly NamedPicture[];
  /** The emoji that the form opened with. It comes first, even where it is not among `pictures`. */
  initial: string;
}

export function PictureField<Values extends FieldValues>({
  pictures,
  initial,
  ...field
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  const first = pictures.find(({ emoji }) => emoji === initial) ?? {
    emoji: initial,
    nameTr: t('picture.present'),
  };
  const choices = [...(initial ? [first] : []), ...pictures.filter((picture) => picture !== first)]
    .slice(0, isUnfolded ? undefined : SHOWN_AT_FIRST)
    .map(({ emoji, nameTr }) => ({
      value: emoji,
      label: nameTr,
      picture: <PictureTile emoji={emoji} size={TILE_PICTURE_SIZE} />,
    }));
  return (
    <TileField {...field} label={t('picture.label')} choices={choices}>
      {!isUnfolded && (
        <PillButton
          variant="plain"
          size="compact"
          icon="chevron-down"
          label={t('picture.more')}
          onPress={() => setUnfolded(true)}
        />
      )}
    </TileField>
  );
}
