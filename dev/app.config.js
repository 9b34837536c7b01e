const { expo } = require('../app.json');

// Asset paths are relative to the project root, which is this directory in development.
const config = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../assets/'));

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { favicon: require.resolve('../assets/images/favicon.png') },
};
