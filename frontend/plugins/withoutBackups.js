/* eslint-disable @typescript-eslint/no-require-imports -- Expo loads plugins as CommonJS */
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');
const { join } = require('node:path');

const RULES_NAME = 'no_backups';
const NOTHING = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  })),
};

async function writeRules(mod) {
  await XML.writeXMLAsync({
    path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': NOTHING, 'device-transfer': NOTHING } },
  });
  return mod;
}

function nameRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
  return mod;
}

/** From Android 12 on, `allowBackup: false` still lets a phone copy the app's data to another. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
