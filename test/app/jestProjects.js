const path = require('node:path');

module.exports = ['ios', 'android'].map((platform) => ({
  displayName: `app-${platform}`,
  preset: `jest-expo/${platform}`,
  rootDir: path.resolve(__dirname, '../../apps/mobile'),
}));
