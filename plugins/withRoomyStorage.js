const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Lifts AsyncStorage's 6 MB ceiling on Android, which years of check-ins would reach.
 * No space is set aside.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '512',
    );
    return mod;
  });
