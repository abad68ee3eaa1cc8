// Babel for Metro and Jest. The plugin compiles zod's `export * as` syntax.
module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
