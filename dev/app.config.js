const { name, slug, version, scheme, userInterfaceStyle } = require('../app.config');

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single' },
};
