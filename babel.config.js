module.exports = {
  presets: ['babel-preset-expo'],
  // Inlines the .sql migrations as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
