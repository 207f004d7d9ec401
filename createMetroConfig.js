const os = require('node:os');

const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro config that both project roots share. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('ogg');
  // Metro's default leaves one core idle, which is half of a two-core machine.
  config.maxWorkers = os.availableParallelism();
  // Inline requires evaluate each module at its first use instead of at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
