require('tsx/cjs');
const { createAppConfig } = require('../app.config');

module.exports = {
  ...createAppConfig('../assets'),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/icon.png' },
};
