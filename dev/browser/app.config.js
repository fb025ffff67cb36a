module.exports = {
  name: 'Senkli',
  slug: 'senkli-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};
