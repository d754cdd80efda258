const { expo } = require('../app.json');

module.exports = {
  ...expo,
  name: 'Tama (dev)',
  platforms: [...expo.platforms, 'web'],
  icon: '../assets/icon.png',
  android: { package: expo.android.package },
  plugins: [],
  extra: {
    connection: JSON.parse(process.env.TAMA_CONNECTION ?? '{}'),
    usesFakeBilling: process.env.TAMA_FAKE_BILLING === 'true',
  },
};
