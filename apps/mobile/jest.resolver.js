const PACKAGE = /(^|\/node_modules\/)react-native-worklets(\/|$)/;

// Worklets has no UI thread here, so it takes its plain files. Its own resolver would do the same to every package
// whose pnpm folder merely mentions it, and Expo would then load as in a browser.
module.exports = (request, options) => {
  const isWorklets = PACKAGE.test(options.basedir) || PACKAGE.test(request);
  const extensions = options.extensions?.filter((extension) => !(isWorklets && extension.includes('native')));
  return options.defaultResolver(request, { ...options, extensions });
};
