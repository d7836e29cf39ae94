// Native binaries are built from the root, whose icons and plugins the dev server does not need.
module.exports = {
  name: 'Wardlight',
  slug: 'wardlight',
  scheme: 'wardlight',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};
