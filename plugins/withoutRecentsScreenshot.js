const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate(null)';
const STATEMENT = 'if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)';

/**
 * React Native draws nothing while an Android app is paused, so it cannot cover its scores before
 * the system takes the screenshot for Recents. This turns that screenshot off on Android 13+.
 */
module.exports = function withoutRecentsScreenshot(appConfig) {
  return withMainActivity(appConfig, (config) => {
    const { contents } = config.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`MainActivity does not contain "${ANCHOR}".`);
    if (!contents.includes(STATEMENT)) {
      config.modResults.contents = contents.replace(ANCHOR, `${ANCHOR}\n    ${STATEMENT}`);
    }
    return config;
  });
};
