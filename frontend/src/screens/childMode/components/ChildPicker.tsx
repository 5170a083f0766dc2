import { ageOn } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { ChildIcon, IconDisc } from '../../../components/cards/ChildIcon';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { Column } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useRoster, useToday } from '../../../hooks/data';
import { ALL_CHILDREN } from '../../../store/childModeStore';
import { PASTELS, sizes } from '../../../theme';

/** The parent's choice of who gets the phone. */
export function ChildPicker({ onPick }: { onPick: (childId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const choices = [
    ...useRoster().map((child) => ({
      ...child,
      detail: t('common.age', { age: ageOn(child.birthDate, today) }),
      picture: <ChildIcon child={child} size={sizes.childTouch} />,
    })),
    {
      id: ALL_CHILDREN,
      name: t('childMode.all'),
      color: PASTELS.purple,
      detail: t('childMode.allDetail'),
      picture: <IconDisc icon="people" color={PASTELS.lavender} size={sizes.childTouch} />,
    },
  ];
  return (
    <Column>
      <AppText variant="title" level={2} centered>
        {t('childMode.whoseTurn')}
      </AppText>
      {choices.map(({ id, name, color, detail, picture }) => (
        <AppPressable key={id} aria-label={name} onPress={() => onPick(id)}>
          <Panel style={{ borderColor: color }}>
            <ListRow
              leading={picture}
              title={name}
              detail={detail}
              trailing={<Icon name="chevron-forward" tone="muted" />}
            />
          </Panel>
        </AppPressable>
      ))}
    </Column>
  );
}
