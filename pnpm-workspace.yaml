packages:
  - apps/*
  - packages/*
  - e2e
  - bench

ignoredBuiltDependencies:
  - '@sentry/cli'

onlyBuiltDependencies:
  - '@shopify/react-native-skia'
  - esbuild

# The catalogue reads only path data from doodle-icons, so its React 17 peers stay out.
overrides:
  doodle-icons>@types/react: '-'
  doodle-icons>@types/react-dom: '-'
  doodle-icons>react: '-'
  doodle-icons>react-dom: '-'
  doodle-icons>typescript: '-'

patchedDependencies:
  # In a browser, one file of an unknown type made the picker drop every file chosen with it.
  expo-image-picker: configs/patches/expo-image-picker.patch
  # Android's alarms kept the timezone in which they were set. apps/mobile/package.json has it built from source.
  expo-notifications: configs/patches/expo-notifications.patch
