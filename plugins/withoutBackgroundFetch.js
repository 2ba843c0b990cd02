const { withInfoPlist } = require('expo/config-plugins');

/**
 * expo-task-manager always adds the `fetch` background mode. The app's tasks use `location` and `processing`.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });
};
