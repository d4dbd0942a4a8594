const resolve = require("react-native-worklets/jest/resolver.js");

/** Its worklets compile only from the entry that Metro takes, which Jest doesn't know of. */
function packageFilter(manifest) {
  const isSheet = manifest.name === "@gorhom/bottom-sheet";
  return isSheet ? { ...manifest, main: manifest["react-native"] } : manifest;
}

module.exports = (request, options) => resolve(request, { ...options, packageFilter });
