// The development build is made from the root config; this root only serves it JavaScript.
const { name, slug, version, scheme, platforms, userInterfaceStyle } = require('../../app.config');

module.exports = { name, slug, version, scheme, platforms, userInterfaceStyle };
