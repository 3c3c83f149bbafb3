const { withGradleProperties } = require('expo/config-plugins');

// Android limits AsyncStorage to 6 MB by default, less than a large price book with its estimates.
const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' };

module.exports = function withAsyncStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = [...config.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY];
    return config;
  });
};
