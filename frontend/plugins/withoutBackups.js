// eslint-disable-next-line @typescript-eslint/no-require-imports -- Expo loads plugins as CommonJS
const withAndroidXml = require('./withAndroidXml');

const NOTHING = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  })),
};

/** From Android 12 on, `allowBackup: false` still lets a phone copy the app's data to another. */
module.exports = (config) =>
  withAndroidXml(config, {
    attribute: 'android:dataExtractionRules',
    name: 'no_backups',
    sourceSets: {
      main: { 'data-extraction-rules': { 'cloud-backup': NOTHING, 'device-transfer': NOTHING } },
    },
  });
