const { expo } = require('../../app.json');

// The development build is made from the root project, so only its identity is needed here.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  platforms: expo.platforms,
  android: { package: expo.android.package },
};
