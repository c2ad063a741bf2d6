const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** @type {import('metro-resolver').CustomResolver} */
function resolveRequest(context, moduleName, platform) {
  // Two of ECharts' dependencies have package exports that Metro cannot use:
  // tslib's "import" target relies on Node's CommonJS interop and throws when
  // loaded, and zrender's do not match the chart library's extensionless imports.
  const hasUsableExports = !/^(tslib$|zrender\/lib\/)/.test(moduleName);
  return context.resolveRequest(
    {...context, unstable_enablePackageExports: hasUsableExports},
    moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {resolveRequest},
});
