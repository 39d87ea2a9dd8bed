const { name, version, userInterfaceStyle } = require('../../app.config');

module.exports = {
  name,
  slug: 'flarepath-preview',
  version,
  userInterfaceStyle,
  platforms: ['web'],
  web: { output: 'single', favicon: '../../assets/icon.png' },
};
