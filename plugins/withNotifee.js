const { AndroidConfig, withAndroidManifest, withProjectBuildGradle } = require('expo/config-plugins');

const SERVICE_NAME = 'app.notifee.core.ForegroundService';

const MAVEN_REPOSITORY = `
allprojects {
  repositories {
    maven { url = uri("$rootDir/../node_modules/@notifee/react-native/android/libs") }
  }
}
`;

/** Notifee declares its service as `shortService`, which Android 14 terminates after three minutes. */
function withLocationServiceType(config) {
  return withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const otherServices = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME);
    const attributes = {
      'android:name': SERVICE_NAME,
      'android:foregroundServiceType': 'location',
      'tools:replace': 'android:foregroundServiceType',
    };
    application.service = [...otherServices, { $: attributes }];
    return mod;
  });
}

/** Notifee registers the repository of its core library too late for Gradle's configure-on-demand mode. */
function withMavenRepository(config) {
  return withProjectBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(MAVEN_REPOSITORY)) mod.modResults.contents += MAVEN_REPOSITORY;
    return mod;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withNotifee(config) {
  return withMavenRepository(withLocationServiceType(config));
};
