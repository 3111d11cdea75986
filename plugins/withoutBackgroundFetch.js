const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager always adds the `fetch` mode, but the upload task uses only `processing`. */
module.exports = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const { modResults } = plistConfig;
    const UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return { ...plistConfig, modResults: { ...modResults, UIBackgroundModes } };
  });
