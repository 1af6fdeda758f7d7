const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');
const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

module.exports = function resolveAppModule(request, options) {
  // Only the React Native build of Firebase Auth has getReactNativePersistence.
  if (request === '@firebase/auth') {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['react-native', 'require'],
    });
  }
  // lucide's React Native build is an ES module.
  if (request.startsWith('lucide-react-native')) {
    return options.defaultResolver(request, { ...options, conditions: ['require'] });
  }
  return resolveWorkletsModule(request, {
    ...options,
    defaultResolver: (path, workletsOptions) =>
      resolveReactNativeModule(path, {
        ...workletsOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
};
