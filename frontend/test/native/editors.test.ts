import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import MockDate from 'mockdate';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  Platform,
  ScrollView,
  View,
} from 'react-native';
import { addSmallFamily, syncAll } from './support/family';
import { device, goBack, happen, launchAs, see, seeText, tap, type } from './support/steps';

let parent;

beforeEach(async () => {
  ({ parent } = await addSmallFamily());
  await launchAs(parent);
});

/** Through Android's dialog or the wheel of iOS, which both speak in the phone's own time. */
async function pick(field, localTime) {
  const timestamp = Date.parse(localTime);
  if (Platform.OS === 'android') {
    device.pickerDialog.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
    return tap(field);
  }
  await tap(field);
  const wheel = screen.UNSAFE_getByType('RNDateTimePicker');
  await happen(() => fireEvent(wheel, 'change', { nativeEvent: { timestamp } }));
  await tap('Tamam');
}

async function saveAndReturnTo(title) {
  await tap('Kaydet');
  await see('heading', title);
  return syncAll(parent);
}

test('a birth date picked just after midnight stays on its day', async () => {
  await tap('Çocuk ekle');
  await type('Adı', 'İpek');
  await pick('Doğum tarihi: Seç', '2020-04-23T00:30:00');
  await see('button', 'Doğum tarihi: 23.04.2020');
  const { children } = await saveAndReturnTo('Pano');
  expect(children.find(({ name }) => name === 'İpek').birthDate).toBe('2020-04-23');
});

test('a birth date before 2016 stays on its day when it is picked late in the evening', async () => {
  MockDate.set('2027-01-13T23:30:00+03:00');
  await tap('Çocuk ekle').finally(MockDate.reset);

  // The picker keeps its hour. Hermes reads 2015 with today's offset, which is an hour more.
  const asHermesReads = (start) => ({
    timestamp: new Date(start).setFullYear(2015, 1, 10) + 3_600_000,
  });
  if (Platform.OS === 'android') {
    device.pickerDialog.mockImplementationOnce(async ({ value }) => ({
      action: 'dateSetAction',
      ...asHermesReads(value),
    }));
  }
  await tap('Doğum tarihi: Seç');
  for (const wheel of screen.UNSAFE_queryAllByType('RNDateTimePicker')) {
    await happen(() =>
      fireEvent(wheel, 'change', { nativeEvent: asHermesReads(wheel.props.date) }),
    );
  }
  await see('button', 'Doğum tarihi: 10.02.2015');
});

test('a task’s picked time becomes weekly reminders, once the phone has been asked', async () => {
  await tap('Görev ekle: Elif');
  await type('Görevin adı', 'Kitap oku');
  await tap('Hafta sonu');
  await tap(/^Hatırlat/, 'switch');
  await pick(/^Hatırlatma saati/, '2027-01-13T20:45:00');
  await saveAndReturnTo('Pano');

  // The system counts Sunday as 1 and Saturday as 7.
  const weekend = [1, 7].map((weekday) => ({ type: 'weekly', weekday, hour: 20, minute: 45 }));
  await waitFor(() => {
    const triggers = [...device.notifications.values()].map(({ trigger }) => trigger);
    expect(triggers.sort((a, b) => a.weekday - b.weekday)).toMatchObject(weekend);
  });
});

test('an appointment keeps its picked day and time', async () => {
  await tap('Notlar');
  await tap('Not ekle');
  await tap('Randevu', 'radio');
  await type('Notunuz', 'Diş hekimi');
  await tap(/açık rıza/, 'checkbox');
  await pick(/^Tarih/, '2027-04-02T12:00:00');
  await pick(/^Saat/, '2027-01-13T09:15:00');
  const { notes } = await saveAndReturnTo('Notlar');
  expect(notes).toMatchObject([{ type: 'appointment', date: '2027-04-02T06:15:00.000Z' }]);
});

test('a screen reader hears why a form was not saved', async () => {
  await tap('Görev ekle: Elif');
  await tap('Kaydet');
  await seeText('Bu alanı doldurun.');
  const heard = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(heard).toContain('Bu alanı doldurun.');
  expect(heard).toContainEqual(expect.stringMatching(/^Uyarı olan alanları/));
});

test.each([
  ['below the fold comes up as far as its end', { top: 900, height: 200 }, 624],
  ['above the screen comes down as far as its label', { top: 100, height: 200 }, 76],
  ['taller than the screen shows its top', { top: 900, height: 700 }, 876],
  ['in view stays where it is', { top: 400, height: 200 }, 300],
])('a refused field %s', async (_name, { top, height }, y) => {
  const { getNativeScrollRef, scrollTo } = ScrollView.prototype;
  scrollTo.mockClear();
  getNativeScrollRef.mockReturnValueOnce({ measure: (tell) => tell(0, 0, 360, 500) });
  View.prototype.measureLayout.mockImplementationOnce((_frame, tell) => tell(0, top, 328, height));
  await tap('Notlar');
  await tap('Not ekle');
  await type('Notunuz', 'Diş hekimi');
  const scrolled = { nativeEvent: { contentOffset: { y: 300 } } };
  await happen(() => fireEvent.scroll(screen.getByLabelText('Notunuz'), scrolled));
  await tap('Kaydet');
  await waitFor(() => expect(scrollTo.mock.calls).toMatchObject([[{ y }]]));
});

test('the system’s way back asks, clear of the keyboard, before it drops typed text', async () => {
  const closeKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await tap('Ödüller', 'tab');
  await tap('Ödül ekle');
  await type('Ödülün adı', 'Film gecesi');
  await happen(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));
  closeKeyboard.mockClear();
  await goBack();
  expect(closeKeyboard).toHaveBeenCalled();
  await tap('Vazgeç');
  expect(screen.getByDisplayValue('Film gecesi')).toBeOnTheScreen();

  await goBack();
  await tap('Kaydetmeden çık');
  await see('heading', 'Ödül Dükkânı');
});
