const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android's default of 6 MB is too close to the size of 1,000 cached inspections. */
module.exports = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter((property) => property.key !== KEY);
    return {
      ...gradleConfig,
      modResults: [...otherProperties, { type: 'property', key: KEY, value: '64' }],
    };
  });
