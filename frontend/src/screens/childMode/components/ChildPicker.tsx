import { ageOn } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { ChildIcon } from '../../../components/cards/ChildIcon';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { Column } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useRoster, useToday } from '../../../hooks/data';
import { sizes } from '../../../theme';

export function ChildPicker({ onPick }: { onPick: (childId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const children = useRoster();
  const today = useToday();
  return (
    <Column>
      <AppText variant="title" level={2} centered>
        {t('childMode.whoseTurn')}
      </AppText>
      {children.map((child) => (
        <AppPressable key={child.id} aria-label={child.name} onPress={() => onPick(child.id)}>
          <Panel style={{ borderColor: child.color }}>
            <ListRow
              leading={<ChildIcon child={child} size={sizes.childTouch} />}
              title={child.name}
              detail={t('common.age', { age: ageOn(child.birthDate, today) })}
              trailing={<Icon name="chevron-forward" tone="muted" />}
            />
          </Panel>
        </AppPressable>
      ))}
    </Column>
  );
}
