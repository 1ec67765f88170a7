const path = require('node:path');
const { colors } = require('./palette.json');
const { version } = require('./package.json');

const pickerAccent = { light: colors['brand-end'] };

/** Expo reads paths from the root of the project that it runs, which may extend this one. */
module.exports = ({ projectRoot }) => {
  const asset = (name) => path.relative(projectRoot, path.join(__dirname, 'assets', name));
  return {
    name: 'Nightjar',
    slug: 'nightjar',
    scheme: 'nightjar',
    description: 'Scheduling and service records for pest control companies',
    version,
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'light',
    icon: asset('icon.png'),
    ios: {
      bundleIdentifier: 'app.nightjar.mobile',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: 'app.nightjar.mobile',
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: { foregroundImage: asset('adaptive-icon.png'), backgroundColor: colors.brand },
      // Cached customers would otherwise be copied to the phone owner's cloud backup.
      allowBackup: false,
      blockedPermissions: [
        'android.permission.ACCESS_COARSE_LOCATION',
        'android.permission.ACCESS_FINE_LOCATION',
        // Added by Expo's template; shared files stay in the app's own cache directory.
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    web: { output: 'single', favicon: asset('favicon.png'), themeColor: colors.page },
    plugins: [
      'expo-font',
      // The app is English-only, and mirroring would invert the schedule's drag coordinates.
      ['expo-localization', { supportsRTL: false }],
      [
        'expo-notifications',
        { icon: asset('notification-icon.png'), color: colors.brand, defaultChannel: 'visits' },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        { image: asset('splash.png'), imageWidth: 120, backgroundColor: colors.page },
      ],
      'expo-web-browser',
      [
        '@react-native-community/datetimepicker',
        {
          android: {
            datePicker: { colorAccent: pickerAccent },
            timePicker: { numbersSelectorColor: pickerAccent, headerBackground: pickerAccent },
          },
        },
      ],
    ],
  };
};
