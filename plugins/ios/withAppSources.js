/**
 * Compiles iosApp/ into the app target as inline modules. A local Expo module would be a pod,
 * which cannot see the files in targets/widget/_shared.
 */
module.exports = function withAppSources(config) {
  const inlineModules = { watchedDirectories: ['iosApp'] };
  return { ...config, experiments: { ...config.experiments, inlineModules } };
};
