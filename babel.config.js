module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where a lazy `import()` needs a transform.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
