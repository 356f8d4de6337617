const {version: babelRuntimeVersion} = require('@babel/runtime/package.json');

module.exports = {
  // Without the version, Babel copies its newer helpers into every module instead of importing them.
  presets: [['module:@react-native/babel-preset', {enableBabelRuntime: babelRuntimeVersion}]],
};
