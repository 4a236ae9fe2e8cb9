const {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest,
  withInfoPlist,
} = require('expo/config-plugins');

/**
 * Removes the dev launcher's URL scheme and local-network keys. Prebuild applies the plugin of
 * expo-dev-client whenever that package resolves, even if only another workspace depends on it.
 */
module.exports = function withoutDevLauncher(configuration) {
  const scheme = `exp+${configuration.slug}`;
  const androidConfiguration = withAndroidManifest(configuration, (mod) => {
    mod.modResults = AndroidConfig.Scheme.removeScheme(scheme, mod.modResults);
    return mod;
  });
  return withInfoPlist(androidConfiguration, (mod) => {
    mod.modResults = IOSConfig.Scheme.removeScheme(scheme, mod.modResults);
    delete mod.modResults.NSBonjourServices;
    delete mod.modResults.NSLocalNetworkUsageDescription;
    return mod;
  });
};
