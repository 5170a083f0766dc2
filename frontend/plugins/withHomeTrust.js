// eslint-disable-next-line @typescript-eslint/no-require-imports -- Expo loads plugins as CommonJS
const withAndroidXml = require('./withAndroidXml');

const rulesFor = (cleartextTrafficPermitted) => ({
  'network-security-config': {
    'base-config': { $: { cleartextTrafficPermitted } },
    'domain-config': {
      domain: { $: { includeSubdomains: 'false' }, _: 'aile-panosu.local' },
      'trust-anchors': { certificates: { $: { src: 'user' } } },
    },
  },
});

/**
 * An Android app ignores the certificates that its user installs. This one takes them for the home
 * server's name alone, so that a school's or an employer's can open no other server's traffic.
 */
module.exports = (config) =>
  withAndroidXml(config, {
    attribute: 'android:networkSecurityConfig',
    name: 'home_trust',
    // These rules replace the template's, by which a debug build reaches Metro over plain HTTP.
    sourceSets: {
      main: rulesFor('false'),
      debug: rulesFor('true'),
      debugOptimized: rulesFor('true'),
    },
  });
