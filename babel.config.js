export default {
  // Without this, each compiled class checks on every construction that it was called with `new`.
  assumptions: {noClassCalls: true},
  // Without a minimum version of @babel/runtime, Babel copies its newer helpers into every module.
  presets: [['module:@react-native/babel-preset', {enableBabelRuntime: '^7.29.22'}]],
};
