module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The preset leaves these two alone: three.js uses the first, and zod the second.
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    // Worklets asks to be last.
    'react-native-worklets/plugin',
  ],
};
