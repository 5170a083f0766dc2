import { PIN_LENGTH } from '@aile-panosu/core';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { Callout } from '../../../components/feedback/Callout';
import { Column, Row } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { watchHardwareKeys } from '../../../services/device/hardwareKeys';
import { radii, sizes, raisedSurface, space, themedStyles } from '../../../theme';

const ERASE = 'Backspace';
const KEY_ROWS = [[...'123'], [...'456'], [...'789'], ['0', ERASE]];
const KEYS = KEY_ROWS.flat();
const KEY_WIDTH = 84;

interface Props {
  title: string;
  hint: string;
  /** Takes the hint's place, so that the keys stay where they are. */
  problem: string | null;
  disabled: boolean;
  onComplete: (pin: string) => void;
  children?: ReactNode;
}

export function PinPad({
  title,
  hint,
  problem,
  disabled,
  onComplete,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [digits, setDigits] = useState('');

  function press(key: string): void {
    if (disabled || !KEYS.includes(key)) return;
    const typed = key === ERASE ? digits.slice(0, -1) : digits + key;
    setDigits(typed.length < PIN_LENGTH ? typed : '');
    if (typed.length === PIN_LENGTH) onComplete(typed);
  }

  const onHardwareKey = useEffectEvent(press);
  useEffect(() => watchHardwareKeys((key) => onHardwareKey(key)), []);

  return (
    <Column centered gap="sm" style={styles.frame}>
      <AppText variant="title" level={2} centered>
        {title}
      </AppText>
      <Column centered style={styles.message}>
        <Callout tone="problem" text={problem} />
        {problem === null && (
          <AppText tone="muted" centered>
            {hint}
          </AppText>
        )}
      </Column>
      <Row accessible role="img" aria-label={t('pin.typed', { digits: digits.length })} gap="lg">
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filled]} />
        ))}
      </Row>
      <Column gap="sm" style={styles.keys}>
        {KEY_ROWS.map((keys) => (
          <Row key={keys[0]} style={styles.keyRow}>
            {keys.map((key) => (
              <AppPressable
                key={key}
                aria-label={key === ERASE ? t('pin.erase') : key}
                disabled={disabled}
                onPress={() => press(key)}
                style={[styles.key, key !== ERASE && styles.raised]}
              >
                {key === ERASE ? (
                  <Icon name="backspace-outline" size={30} tone="accent" />
                ) : (
                  <AppText variant="title">{key}</AppText>
                )}
              </AppPressable>
            ))}
          </Row>
        ))}
      </Column>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flexGrow: 1, marginBottom: -space.xl },
  message: { minHeight: sizes.childTouch, alignSelf: 'stretch' },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: palette.outline,
  },
  filled: { backgroundColor: palette.accent, borderColor: palette.accent },
  // The keys give up height on a low screen, so that all of the pad shows.
  keys: { flexGrow: 1, maxHeight: 4 * (sizes.childTouch + space.md), marginTop: space.sm },
  keyRow: { flexGrow: 1, alignItems: 'stretch', justifyContent: 'flex-end' },
  key: {
    width: KEY_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  raised: raisedSurface(palette),
}));
