const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '..');

/** Shared by the production project (the repository root) and the development project. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  // An export inlines this variable, and Metro would otherwise reuse a file cached with another.
  config.cacheVersion = `api:${process.env.EXPO_PUBLIC_API_URL ?? ''}`;
  // Inline requires defer each screen's modules until it opens, which shortens start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'src/theme/global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
