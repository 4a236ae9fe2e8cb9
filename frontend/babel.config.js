module.exports = {
  presets: ['babel-preset-expo'],
  // Imports only the Paper components in use, which keeps its icon font out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
