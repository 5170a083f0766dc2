import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { ChildIcon } from '../../../components/cards/ChildIcon';
import { Panel } from '../../../components/cards/Panel';
import { PageFrame } from '../../../components/layout/PageFrame';
import { Column, Row } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { ChildName } from '../../../components/text/ChildName';
import { useRoster } from '../../../hooks/data';
import { space, tintOf } from '../../../theme';
import { useBackButton } from '../useBackButton';
import { ParentDoor } from './ParentDoor';

interface Props {
  onPick: (childId: string) => void;
  onOpenGate: () => void;
}

/** Every child sees this page, so it has pictures and names and not one figure. */
export function SiblingsPage({ onPick, onOpenGate }: Props): ReactElement {
  const { t } = useTranslation();
  const children = useRoster();
  // There is nowhere further back, and the app stays open.
  useBackButton(() => {});
  const header = (
    <Row style={styles.header}>
      <Column grow>
        <AppText variant="title" level={1}>
          {t('childMode.pickOwn')}
        </AppText>
      </Column>
      <ParentDoor onPress={onOpenGate} />
    </Row>
  );
  return (
    <PageFrame header={header}>
      <Row wrap centered style={styles.grid}>
        {children.map((child) => (
          <AppPressable
            key={child.id}
            aria-label={child.name}
            onPress={() => onPick(child.id)}
            style={styles.tile}
          >
            <Panel
              centered
              gap="sm"
              style={{ borderColor: child.color, backgroundColor: tintOf(child.color, 0.2) }}
            >
              <ChildIcon child={child} size={96} />
              <ChildName name={child.name} centered maxFontSizeMultiplier={1.2} />
            </Panel>
          </AppPressable>
        ))}
      </Row>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -space.sm },
  grid: { flexGrow: 1, alignContent: 'center' },
  tile: { width: '47%', maxWidth: 200 },
});
