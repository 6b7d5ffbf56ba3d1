const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const RESOURCE_NAME = 'network_security_config';

/** The network security configuration of each Gradle source set. A build type overrides `main`. */
function buildPolicies(host) {
  // Debug builds reach Metro and the dev server over HTTP at any address.
  const debugPolicy = { 'base-config': { $: { cleartextTrafficPermitted: true } } };
  return {
    main: {
      'base-config': { $: { cleartextTrafficPermitted: false } },
      'domain-config': {
        $: { cleartextTrafficPermitted: true },
        domain: { $: { includeSubdomains: false }, _: host },
      },
    },
    debug: debugPolicy,
    debugOptimized: debugPolicy,
  };
}

async function writePolicies(androidRoot, host) {
  for (const [sourceSet, policy] of Object.entries(buildPolicies(host))) {
    const directory = path.join(androidRoot, 'app', 'src', sourceSet, 'res', 'xml');
    await XML.writeXMLAsync({
      path: path.join(directory, `${RESOURCE_NAME}.xml`),
      xml: { 'network-security-config': policy },
    });
  }
}

/**
 * Permits cleartext HTTP in an Android release build to `host` only. A device's hotspot has a
 * private address, for which no trusted certificate exists.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ host: string }>}
 */
module.exports = function withHotspotCleartext(config, { host }) {
  const configWithResources = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await writePolicies(modConfig.modRequest.platformProjectRoot, host);
      return modConfig;
    },
  ]);

  return withAndroidManifest(configWithResources, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
