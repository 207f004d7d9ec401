module.exports = {
  presets: ['babel-preset-expo'],
  // Metro transforms `import()`, but jest needs this plugin.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
