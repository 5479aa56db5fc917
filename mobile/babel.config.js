const { markImports } = require('./scripts/direct-imports');

module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only the components that are imported.
  env: { production: { plugins: ['react-native-paper/babel', markImports] } },
};
