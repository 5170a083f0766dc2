import badges from './parts/badges.json';
import board from './parts/board.json';
import childMode from './parts/childMode.json';
import common from './parts/common.json';
import goals from './parts/goals.json';
import library from './parts/library.json';
import notes from './parts/notes.json';
import pin from './parts/pin.json';
import privacy from './parts/privacy.json';
import profile from './parts/profile.json';
import reminders from './parts/reminders.json';
import reports from './parts/reports.json';
import settings from './parts/settings.json';
import setup from './parts/setup.json';
import welcome from './parts/welcome.json';

export default {
  ...common,
  ...board,
  ...welcome,
  ...setup,
  ...childMode,
  ...pin,
  ...badges,
  ...library,
  ...profile,
  ...reports,
  ...notes,
  ...goals,
  ...reminders,
  ...settings,
  ...privacy,
};
