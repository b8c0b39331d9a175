const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes these settings into the bundle, so a change must miss the cache.
  cacheVersion: `${process.env.TRANSIT_API_URL} ${process.env.TRANSIT_SUPPORT_PHONE}`,
});
