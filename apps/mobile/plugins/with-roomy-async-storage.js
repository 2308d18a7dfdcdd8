const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

// Android holds 6 MB by default, which a few weeks of handwriting fill. This is a ceiling, not a reservation.
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter(({ key }) => key !== KEY);
    gradle.modResults = [...others, { type: 'property', key: KEY, value: '4096' }];
    return gradle;
  });
