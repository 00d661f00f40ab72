const withAndroidFile = require('./withAndroidFile');

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Takes the network away from Android's release build. A debug build needs it to reach Metro.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidFile(config, { file: 'release/AndroidManifest.xml', content: MANIFEST });
