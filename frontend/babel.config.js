module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs `import()` only in its experimental mode.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
