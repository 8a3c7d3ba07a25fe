const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * react-native-compressor depends on TAndroidLame, whose manifest sets `allowBackup="true"`. The
 * manifest merger fails the build on that conflict unless the app's `false` is marked as an override.
 */
module.exports = function withAllowBackupOverride(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$['tools:replace'] = 'android:allowBackup';
    return manifestConfig;
  });
};
