const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// FLAG_SECURE also blocks the member's own screenshots, so it is used only before Android 13.
const KOTLIN_SOURCE = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

/** Blanks the app in Android's recents, whose snapshot is taken before JavaScript can draw a cover. */
module.exports = function withHiddenRecentsPreview(appConfig) {
  return withMainActivity(appConfig, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      anchor: /super\.onCreate\(/,
      offset: 1,
      tag: 'hidden-recents-preview',
      comment: '    //',
    }).contents;
    return config;
  });
};
