const reactNative = module.require('@react-native/jest-preset/jest/resolver');
const worklets = module.require('react-native-worklets/jest/resolver');

// Jest takes one resolver, and both libraries bring their own.
module.exports = (request, options) =>
  worklets(request, {
    ...options,
    defaultResolver: (path, narrowed) => reactNative(path, { ...narrowed, defaultResolver: options.defaultResolver }),
  });
