const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB holds about 55,000 scores. A restore needs room for two copies.
const DATABASE_SIZE_MB = 256;

module.exports = function withStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return config;
  });
};
