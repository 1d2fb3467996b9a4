// Plugin and asset paths in the root config are relative, so only these fields are reused.
const { name, slug, scheme, platforms, orientation, userInterfaceStyle } =
  require('../app.json').expo;

module.exports = { name, slug, scheme, platforms, orientation, userInterfaceStyle };
