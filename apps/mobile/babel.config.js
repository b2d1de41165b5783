module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // React Compiler must come first and the worklets plugin last. zod uses `export * as`.
  plugins: [
    'babel-plugin-react-compiler',
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
