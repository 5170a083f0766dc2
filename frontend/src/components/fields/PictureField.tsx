import { useState, type ReactElement } from 'react';
import { useWatch, type Control, type FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { NamedPicture } from '../../content/pictures';
import { suggestPicture } from '../../content/pictureSuggestions';
import type { PicturedValues } from '../../hooks/useSuggestedPicture';
import { PillButton } from '../buttons/PillButton';
import { PictureTile } from '../cards/PictureTile';
import { TILE_PICTURE_SIZE, TileField } from './TileField';

const SHOWN_AT_FIRST = 12;

interface Props<Values extends PicturedValues> {
  control: Control<Values>;
  pictures: readonly NamedPicture[];
  /** The emoji that the form opened with. It comes first, even where it is not among `pictures`. */
  initial: string;
}

/** A form's `icon`. The picture that its `title` suggests is among the first choices. */
export function PictureField<Values extends PicturedValues>({
  control,
  pictures,
  initial,
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  const { title = '', icon } = useWatch({ control }) as Partial<PicturedValues>;
  const suggested = suggestPicture(title);
  const offered = [...new Set([initial, suggested, ...pictures.map(({ emoji }) => emoji)])]
    .filter(Boolean)
    .slice(0, isUnfolded ? undefined : SHOWN_AT_FIRST);
  // A suggestion that was tapped stays in view when the title moves on.
  const shown = offered.includes(icon) ? offered : [...offered, icon];
  const nameOf = (emoji: string): string =>
    pictures.find((picture) => picture.emoji === emoji)?.nameTr ??
    t(emoji === suggested ? 'picture.suggested' : 'picture.present');
  const choices = shown.flatMap((emoji) =>
    emoji
      ? {
          value: emoji,
          label: nameOf(emoji),
          picture: <PictureTile emoji={emoji} size={TILE_PICTURE_SIZE} />,
        }
      : [],
  );
  return (
    <TileField
      control={control}
      name={'icon' as FieldPathByValue<Values, string>}
      label={t('picture.label')}
      choices={choices}
    >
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
