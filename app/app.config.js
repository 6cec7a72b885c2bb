const ID = "org.lostpetmap.app";
const BRAND = "#1864ab";

const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      "Your location shows the pets near you and places your alert.",
    NSCameraUsageDescription:
      "The camera takes a photo for your alert or chat.",
    NSPhotoLibraryUsageDescription: "Pick the photos for your alert or chat.",
  },
  pt: {
    NSLocationWhenInUseUsageDescription:
      "Sua localização mostra os pets perto de você e posiciona o seu alerta.",
    NSCameraUsageDescription:
      "A câmera tira uma foto para o seu alerta ou conversa.",
    NSPhotoLibraryUsageDescription:
      "Escolha as fotos para o seu alerta ou conversa.",
  },
};

const mapsKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY;

module.exports = {
  name: "Lost Pet Map",
  slug: "lost-pet-map",
  version: require("./package.json").version,
  scheme: "lostpetmap",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: {
    en: { ios: PERMISSION_TEXTS.en },
    pt: { ios: PERMISSION_TEXTS.pt },
  },
  ios: {
    bundleIdentifier: ID,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: ID,
    // A cloud backup would copy chats and drafts off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/icon.png",
      backgroundColor: BRAND,
    },
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.RECORD_AUDIO",
    ],
  },
  web: { favicon: "./assets/icon.png", themeColor: BRAND },
  experiments: { baseUrl: "/app" },
  plugins: [
    ["expo-localization", { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      "expo-secure-store",
      { faceIDPermission: false, configureAndroidBackup: false },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "react-native-maps",
      { iosGoogleMapsApiKey: mapsKey, androidGoogleMapsApiKey: mapsKey },
    ],
  ],
};
