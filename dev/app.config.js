const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp } = getConfig(path.join(__dirname, '..'), { skipPlugins: true, isPublicConfig: true });
const { plugins } = getConfig(path.join(__dirname, '..')).exp;

// Asset paths are relative to the project root, which is one directory deeper here.
const config = JSON.parse(JSON.stringify({ ...exp, plugins }).replaceAll('"./', '"../'));

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { output: 'single' },
  experiments: { ...config.experiments, typedRoutes: false },
};
