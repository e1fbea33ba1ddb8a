const { withPodfile, withProjectBuildGradle } = require('expo/config-plugins');

const GRADLE_LINE = 'ext.useYandexMapsLite = true';
const PODFILE_LINE = "ENV['USE_YANDEX_MAPS_LITE'] = '1'";

/**
 * Selects MapKit's lite flavor, which leaves out search and routing.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withYandexMapsLite(config) {
  withProjectBuildGradle(config, (mod) => {
    // Gradle requires the `buildscript` block to come first, and the flag to be set before the plugins are applied.
    if (!mod.modResults.contents.includes(GRADLE_LINE)) {
      mod.modResults.contents = mod.modResults.contents.replace(/^allprojects \{/m, `${GRADLE_LINE}\n\n$&`);
    }
    if (!mod.modResults.contents.includes(GRADLE_LINE)) throw new Error('build.gradle has no allprojects block');
    return mod;
  });
  return withPodfile(config, (mod) => {
    if (!mod.modResults.contents.includes(PODFILE_LINE)) {
      mod.modResults.contents = `${PODFILE_LINE}\n${mod.modResults.contents}`;
    }
    return mod;
  });
};
