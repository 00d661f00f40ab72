module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Inline requires leave re-exports eager, so launch would run every one of zod's locales.
      // Loading them on use is safe: zod declares that these modules have no side effects.
      test: (file) => /node_modules[\\/]zod[\\/]/.test(file ?? ''),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
};
