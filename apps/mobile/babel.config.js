module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['@lingui/babel-plugin-lingui-macro'],
  // Metro handles import() itself, and jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
