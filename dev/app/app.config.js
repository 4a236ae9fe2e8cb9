const createAppConfiguration = require('../../frontend/app.config.js');

module.exports = (context) => {
  const configuration = createAppConfiguration(context);
  return { ...configuration, platforms: [...configuration.platforms, 'web'] };
};
