const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Settings are written into the code, so code cached under other settings must not be reused.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
    .sort(),
);

module.exports = config;
