const { expo } = require('../mobile/app.json');

const { name, slug, scheme, platforms, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  scheme,
  platforms,
  userInterfaceStyle,
  web: { ...expo.web, favicon: '../mobile/assets/icon.png' },
};
