import {
  areaHighlightsOf,
  areaTalliesOf,
  formatPercent,
  percentOf,
  taskTalliesOf,
  type AreaTally,
  type TaskInstance,
} from '@aile-panosu/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../components/cards/Panel';
import { Column, Row } from '../../../components/layout/Stack';
import { TextRow } from '../../../components/layout/TextRow';
import { LinearProgress } from '../../../components/progress/LinearProgress';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useTasksById } from '../../../hooks/data';
import { formatTally } from '../../../locales/formatStats';
import { AREA_COLORS } from '../../../theme';

const HIGHLIGHTS = [
  { kind: 'strongest', icon: 'sparkles', foreground: 'growth', background: 'growthSoft' },
  { kind: 'toSupport', icon: 'heart', foreground: 'waiting', background: 'waitingSoft' },
] as const;

interface Props {
  instances: readonly TaskInstance[];
}

export function AreaReport({ instances }: Props): ReactElement {
  const { t } = useTranslation();
  const highlights = areaHighlightsOf(instances);
  return (
    <>
      {highlights &&
        HIGHLIGHTS.map(({ kind, icon, foreground, background }) => (
          <Panel
            key={kind}
            role="group"
            aria-label={t(`reports.${kind}`)}
            background={background}
            gap="xs"
          >
            <Row gap="sm">
              <Icon name={icon} size={18} tone={foreground} />
              <AppText variant="label" tone={foreground}>
                {t(`reports.${kind}`)}
              </AppText>
            </Row>
            {highlights[kind].map((tally) => (
              <Fragment key={tally.area}>
                <AppText variant="strong">{t(`area.${tally.area}`)}</AppText>
                {kind === 'toSupport' && (
                  <AppText variant="small">{t(`reports.tips.${tally.area}`)}</AppText>
                )}
              </Fragment>
            ))}
          </Panel>
        ))}
      <Panel role="group" aria-label={t('reports.areas')} gap="lg">
        {areaTalliesOf(instances).map((tally) => (
          <Column key={tally.area} gap="xs">
            <AreaLine tally={tally} />
            {tally.scheduled > 0 && (
              <LinearProgress
                value={tally.done}
                total={tally.scheduled}
                color={AREA_COLORS[tally.area]}
                height={12}
                label={`${t(`area.${tally.area}`)}: ${formatTally(tally)}`}
              />
            )}
            <TaskCounts instances={instances.filter(({ area }) => area === tally.area)} />
          </Column>
        ))}
      </Panel>
    </>
  );
}

function TaskCounts({ instances }: Props): ReactElement[] {
  const { t } = useTranslation();
  const tasksById = useTasksById();
  return taskTalliesOf(instances).map(({ taskId, ...tally }) => (
    <Row key={taskId} gap="sm">
      <Column grow>
        <AppText variant="small">{tasksById.get(taskId)?.title}</AppText>
      </Column>
      <AppText variant="small" tone="muted">
        {t('reports.counts', { ...tally })}
      </AppText>
    </Row>
  ));
}

function AreaLine({ tally }: { tally: AreaTally }): ReactElement {
  const { t } = useTranslation();
  const percent = percentOf(tally);
  const stats = (
    <AppText variant="label" tone="muted">
      {percent === null
        ? t('reports.noTasks')
        : `${t('reports.counts', { ...tally })} · ${formatPercent(percent)}`}
    </AppText>
  );
  return (
    <TextRow gap="sm" trailing={stats}>
      <AppText variant="strong">{t(`area.${tally.area}`)}</AppText>
    </TextRow>
  );
}
