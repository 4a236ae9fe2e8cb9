const createAppConfiguration = require('../../frontend/app.config.js');
const withoutDevLauncher = require('../../frontend/plugins/withoutDevLauncher');

module.exports = (context) => {
  const configuration = createAppConfiguration(context);
  return {
    ...configuration,
    platforms: [...configuration.platforms, 'web'],
    plugins: configuration.plugins.filter((plugin) => plugin !== withoutDevLauncher),
  };
};
