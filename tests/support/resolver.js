const resolveWorklets = require('react-native-worklets/jest/resolver');

function adjustPackage(manifest) {
  switch (manifest.name) {
    case 'react-native':
      // React Native's preset mocks subpaths that `exports` hides.
      return { ...manifest, exports: undefined };
    case '@gorhom/bottom-sheet':
      // Its CommonJS build is not compiled with the worklets plugin.
      return { ...manifest, main: manifest['react-native'] };
    default:
      return manifest;
  }
}

module.exports = (request, options) =>
  resolveWorklets(request, { ...options, packageFilter: adjustPackage });
