module.exports = {
  presets: ["babel-preset-expo"],
  // Rewrites root imports of react-native-paper so that unused components stay out of the bundle.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
