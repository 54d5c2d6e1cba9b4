module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    [
      'module:react-native-dotenv',
      { allowlist: ['API_BASE_URL', 'ANDROID_MAPS_API_KEY'], quiet: true },
    ],
  ],
};
