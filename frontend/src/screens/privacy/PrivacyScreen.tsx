import { LIMITS } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OperatorCard } from '../../components/cards/OperatorCard';
import { Callout } from '../../components/feedback/Callout';
import { Page } from '../../components/layout/Page';
import { Section } from '../../components/layout/Section';
import { AppText } from '../../components/text/AppText';

/** The text ships with the app. Only the operator's details come from the server. */
export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const topics = t('privacy.topics', { returnObjects: true, days: LIMITS.purgeAfterDays });
  return (
    <Page title={t('privacy.title')} subtitle={t('privacy.subtitle')}>
      <Callout icon="shield-checkmark" text={t('privacy.summary')} />
      {Object.entries(topics).map(([topic, { title, paragraphs }]) => (
        <Section key={topic} title={title}>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} selectable>
              {paragraph}
            </AppText>
          ))}
          {topic === 'who' && <OperatorCard details={['name', 'contact', 'hostingCountry']} />}
        </Section>
      ))}
    </Page>
  );
}
