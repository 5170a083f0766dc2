/* eslint-disable @typescript-eslint/no-require-imports -- Expo loads plugins as CommonJS */
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');
const { join } = require('node:path');

/** Writes an XML resource for each source set, and names it in an attribute of the application. */
module.exports = (config, { attribute, name, sourceSets }) => {
  async function write(mod) {
    for (const [sourceSet, xml] of Object.entries(sourceSets)) {
      const file = `app/src/${sourceSet}/res/xml/${name}.xml`;
      await XML.writeXMLAsync({ path: join(mod.modRequest.platformProjectRoot, file), xml });
    }
    return mod;
  }

  function refer(mod) {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$[attribute] = `@xml/${name}`;
    return mod;
  }

  return withAndroidManifest(withDangerousMod(config, ['android', write]), refer);
};
