import { ageOn } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tappable } from '../../../components/buttons/Tappable';
import { ChildIcon } from '../../../components/cards/ChildIcon';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { Column } from '../../../components/layout/Flow';
import { Copy } from '../../../components/text/Copy';
import { Glyph } from '../../../components/text/Glyph';
import { useRoster, useToday } from '../../../hooks/data';
import { extent } from '../../../theme';

export function WhoseTurn({ onPick }: { onPick: (childId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const children = useRoster();
  const today = useToday();
  return (
    <Column>
      <Copy variant="title" level={2} centered>
        {t('childMode.whoseTurn')}
      </Copy>
      {children.map((child) => (
        <Tappable key={child.id} aria-label={child.name} onPress={() => onPick(child.id)}>
          <Panel style={{ borderColor: child.color }}>
            <ListRow
              leading={<ChildIcon child={child} size={extent.childTouch} />}
              title={child.name}
              detail={t('common.age', { age: ageOn(child.birthDate, today) })}
              trailing={<Glyph name="chevron-forward" tone="muted" />}
            />
          </Panel>
        </Tappable>
      ))}
    </Column>
  );
}
