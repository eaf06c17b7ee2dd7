const { expo } = require('../app.json');

// Plugins and the adaptive icon apply only to native builds, which use the root project.
module.exports = {
  ...expo,
  icon: '../assets/icon.png',
  android: { package: expo.android.package },
  platforms: ['android', 'ios', 'web'],
  plugins: [],
};
