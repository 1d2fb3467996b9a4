const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' };

/** Raises AsyncStorage's 6 MB default on Android. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== PROPERTY.key);
    return { ...gradleConfig, modResults: [...otherProperties, PROPERTY] };
  });
};
