const HTTPS_URL = { pattern: /^https:\/\/[^\s/]+/, requirement: 'an https:// URL' };
const IDENTIFIER = { pattern: /^[\w-]+$/, requirement: 'made of letters, digits, _ and -' };

const SETTING_FORMATS = {
  FIREBASE_API_KEY: IDENTIFIER,
  FIREBASE_PROJECT_ID: IDENTIFIER,
  // The Functions SDK would accept a URL as its region, including one without TLS.
  TAMA_REGION: { pattern: /^[a-z]+-[a-z]+\d+$/, requirement: 'a region such as europe-west1' },
  TAMA_SUPPORT_URL: HTTPS_URL,
  TAMA_SUPPORT_PHONE_NUMBER: { pattern: /^\+?\d{3,15}$/, requirement: 'a number without spaces' },
  TAMA_PASS_USSD_CODE: { pattern: /^[*#][\d*#]+#$/, requirement: 'a USSD code such as #100#' },
  SENTRY_DSN: HTTPS_URL,
  SENTRY_ENVIRONMENT: IDENTIFIER,
  SENTRY_ORG: IDENTIFIER,
  SENTRY_PROJECT: IDENTIFIER,
  EAS_PROJECT_ID: IDENTIFIER,
};

/** Throws an error that names each setting of `environment` that is missing or malformed. */
function assertValidSettings(environment) {
  const problems = Object.entries(SETTING_FORMATS).flatMap(([name, { pattern, requirement }]) => {
    if (!environment[name]) return `${name} is missing`;
    return pattern.test(environment[name]) ? [] : `${name} must be ${requirement}`;
  });
  if (problems.length > 0) throw new Error(`Invalid settings: ${problems.join('; ')}`);
}

/** `texts` are the permission texts that iOS shows for a language that `locales` does not list. */
function createPermissionPlugins(texts) {
  return [
    [
      'expo-camera',
      {
        cameraPermission: texts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-contacts', { contactsPermission: texts.NSContactsUsageDescription }],
    ['expo-local-authentication', { faceIDPermission: texts.NSFaceIDUsageDescription }],
    ['expo-secure-store', { faceIDPermission: texts.NSFaceIDUsageDescription }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: texts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ];
}

/** Completes app.json, which Expo passes as `config`, with the settings of .env.example. */
module.exports = function createAppConfig({ config }) {
  const settings = process.env;
  assertValidSettings(settings);
  const sentryProject = { organization: settings.SENTRY_ORG, project: settings.SENTRY_PROJECT };

  return {
    ...config,
    plugins: [
      ...config.plugins,
      ...createPermissionPlugins(config.locales.fr.ios),
      ['@sentry/react-native/expo', sentryProject],
    ],
    extra: {
      appVersion: config.version,
      eas: { projectId: settings.EAS_PROJECT_ID },
      firebase: { apiKey: settings.FIREBASE_API_KEY, projectId: settings.FIREBASE_PROJECT_ID },
      functionsRegion: settings.TAMA_REGION,
      passUssdCode: settings.TAMA_PASS_USSD_CODE,
      sentry: { dsn: settings.SENTRY_DSN, environment: settings.SENTRY_ENVIRONMENT },
      supportPhoneNumber: settings.TAMA_SUPPORT_PHONE_NUMBER,
      supportUrl: settings.TAMA_SUPPORT_URL,
    },
  };
};
