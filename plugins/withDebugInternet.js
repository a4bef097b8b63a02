// app.json blocks Android's INTERNET permission. Debug builds need it to reach the bundler, so
// their own manifests, which outrank the main one, ask for it again.

const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (android) => {
      const sources = path.join(android.modRequest.platformProjectRoot, 'app', 'src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        const file = path.join(sources, buildType, 'AndroidManifest.xml');
        const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
        AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await AndroidConfig.Manifest.writeAndroidManifestAsync(file, manifest);
      }
      return android;
    },
  ]);
