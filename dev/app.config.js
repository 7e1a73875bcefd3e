const { name, version, platforms, orientation, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name: `${name} sample`,
  slug: 'equis-sample',
  version,
  orientation,
  userInterfaceStyle,
  platforms,
};
