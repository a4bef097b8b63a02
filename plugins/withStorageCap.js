// Raises AsyncStorage's 6 MB cap on Android, so that a full album fits. See docs/storage.md.

const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });
