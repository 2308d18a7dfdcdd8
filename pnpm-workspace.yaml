packages:
  - apps/*
  - packages/*
  - e2e
  - bench

onlyBuiltDependencies:
  - '@shopify/react-native-skia'
  - esbuild

ignoredBuiltDependencies:
  - '@sentry/cli'
