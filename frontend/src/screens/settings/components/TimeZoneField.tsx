import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { Callout } from '../../../components/feedback/Callout';
import { Sheet } from '../../../components/feedback/Sheet';
import { AppTextInput } from '../../../components/fields/AppTextInput';
import { CheckIndicator } from '../../../components/fields/CheckIndicator';
import { FormField } from '../../../components/fields/FormField';
import { useField, type FieldProps } from '../../../components/fields/useField';
import { findZones, placeOfZone } from '../../../content/timeZones';
import { phoneTimeZone } from '../../../services/device/phoneClock';
import { SettingRow } from './SettingRow';

/** About as many as fit above the keyboard. */
const MATCHES_SHOWN = 5;

interface Props<Values extends FieldValues> extends Pick<
  FieldProps<Values, string>,
  'control' | 'name'
> {
  familyZone: string;
}

export function TimeZoneField<Values extends FieldValues>({
  familyZone,
  ...field
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { value, onChange, frame } = useField<Values, string>({
    ...field,
    label: t('settings.zone.label'),
    hint: t('settings.zone.hint'),
  });

  function choose(zone: string): void {
    onChange(zone);
    setOpen(false);
  }

  return (
    <FormField {...frame}>
      <Panel>
        <SettingRow icon="earth" title={placeOfZone(value)} onPress={() => setOpen(true)} />
      </Panel>
      {isOpen && (
        <Sheet title={frame.label} onClose={() => setOpen(false)}>
          <ZoneSearch chosen={value} familyZone={familyZone} onChoose={choose} />
        </Sheet>
      )}
    </FormField>
  );
}

interface SearchProps {
  chosen: string;
  familyZone: string;
  onChoose: (zone: string) => void;
}

function ZoneSearch({ chosen, familyZone, onChoose }: SearchProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = findZones(query).slice(0, MATCHES_SHOWN);
  const alwaysOffered = new Map([
    [familyZone, t('settings.zone.present')],
    [phoneTimeZone(), t('settings.zone.phone')],
  ]);
  const zones = new Set([
    ...(query.trim() ? matches : [chosen]),
    ...alwaysOffered.keys(),
    ...matches,
  ]);
  return (
    <>
      <FormField label={t('settings.zone.search')}>
        <AppTextInput
          label={t('settings.zone.search')}
          value={query}
          onChangeText={setQuery}
          inputMode="search"
          autoCorrect={false}
        />
      </FormField>
      {matches.length === 0 && <Callout text={t('settings.zone.none')} />}
      <Panel gap="xs">
        {[...zones].map((zone) => (
          <ListRow
            key={zone}
            title={placeOfZone(zone)}
            detail={alwaysOffered.get(zone)}
            trailing={<CheckIndicator state={zone === chosen ? 'ticked' : 'open'} size={28} />}
            onPress={() => onChoose(zone)}
          />
        ))}
      </Panel>
    </>
  );
}
