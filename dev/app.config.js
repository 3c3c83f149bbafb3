const { expo } = require('../frontend/app.json');

// Expo Go and the browser preview ignore native build settings, so the plugins are left out.
module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  icon: undefined,
  android: { package: expo.android.package },
  plugins: [],
  experiments: {},
};
