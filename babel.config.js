module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    // react-native-calendars imports all of lodash, 146 KB of bytecode, for one function.
    ['import', { libraryName: 'lodash', libraryDirectory: '', camel2DashComponentName: false }],
  ],
};
