module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves Paper's unused components out of a release bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
