module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The sheet and the swipe run on the UI thread, and crash at launch without this.
  plugins: ['react-native-worklets/plugin'],
};
