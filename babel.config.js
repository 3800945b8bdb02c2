module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Memoises components, so that a keystroke redraws only what it changed.
    'babel-plugin-react-compiler',
    // The sheet and the swipe run on the UI thread, and crash at launch without this.
    'react-native-worklets/plugin',
  ],
};
