const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const serverDirectoryPattern = path.join(__dirname, 'server', path.sep).replace(/[^\w/]/g, '\\$&');

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: [new RegExp(`^${serverDirectoryPattern}`)] },
});

// NativeWind's default rem is 14, which would put spacing off the 4 pt grid.
module.exports = withNativeWind(config, { input: './src/theme/global.css', inlineRem: 16 });
