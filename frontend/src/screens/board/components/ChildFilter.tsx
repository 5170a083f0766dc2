import type { ChildIdentity } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { ChildIcon } from '../../../components/cards/ChildIcon';
import { CountBadge } from '../../../components/cards/CountBadge';
import { Row } from '../../../components/layout/Stack';
import { AppText, TextScaleLimit } from '../../../components/text/AppText';
import { useClaims, useRoster, useTodayTally } from '../../../hooks/data';
import { radii, sizes, space, themedStyles, tintOf } from '../../../theme';

interface Props {
  childId: string | null;
  onChange: (childId: string | null) => void;
}

interface TileProps extends Pick<Props, 'onChange'> {
  child: ChildIdentity;
  shortName: string;
  isChosen: boolean;
}

/** A tile has room for one word, so Muhammed Emin and Muhammed Ali go by their second. */
function shortNameOf({ id, name }: ChildIdentity, children: ChildIdentity[]): string {
  const [first, ...rest] = name.split(' ');
  const isShared = children.some((other) => other.id !== id && other.name.split(' ')[0] === first);
  return isShared && rest.length > 0 ? rest.join(' ') : name;
}

function ChildTile({ child, shortName, isChosen, onChange }: TileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const tally = useTodayTally(child.id);
  const claims = useClaims(child.id).length;
  const hasTasks = tally.scheduled > 0;
  const tone = isChosen ? 'onFill' : 'text';
  const spoken = [
    child.name,
    hasTasks && t('board.progress', { ...tally }),
    claims > 0 && t('claims.count', { claims }),
  ];
  return (
    <AppPressable
      role="radio"
      aria-checked={isChosen}
      aria-label={spoken.filter(Boolean).join('. ')}
      onPress={() => onChange(child.id)}
      style={[
        styles.tile,
        styles.child,
        isChosen ? styles.chosen : { backgroundColor: tintOf(child.color, 0.2) },
      ]}
    >
      <AppText variant="label" tone={tone} numberOfLines={1}>
        {shortName}
      </AppText>
      <Row gap="xs">
        <ChildIcon child={child} size={17} />
        {hasTasks && (
          <AppText variant="caption" tone={tone} numberOfLines={1}>
            {`${tally.done}/${tally.scheduled}`}
          </AppText>
        )}
      </Row>
      <CountBadge count={claims} />
    </AppPressable>
  );
}

/** Every child's progress and waiting claims at a glance. A tap leaves one child's card. */
export function ChildFilter({ childId, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const children = useRoster();
  const showsAll = childId === null;
  return (
    <TextScaleLimit value={1.2}>
      <Row role="radiogroup" aria-label={t('common.child')} gap="xs" wrap style={styles.row}>
        <AppPressable
          role="radio"
          aria-checked={showsAll}
          onPress={() => onChange(null)}
          style={[styles.tile, showsAll && styles.chosen]}
        >
          <AppText variant="label" tone={showsAll ? 'onFill' : 'text'}>
            {t('board.everyone')}
          </AppText>
        </AppPressable>
        {children.map((child) => (
          <ChildTile
            key={child.id}
            child={child}
            shortName={shortNameOf(child, children)}
            isChosen={child.id === childId}
            onChange={onChange}
          />
        ))}
      </Row>
    </TextScaleLimit>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { alignItems: 'stretch' },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.tile,
    borderWidth: sizes.line,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  child: { flexGrow: 1, flexBasis: 64, maxWidth: 180 },
  chosen: { backgroundColor: palette.accentFill, borderColor: palette.accent },
}));
