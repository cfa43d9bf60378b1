import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// The phone's adapters throw when a browser evaluates them, so only one side may be loaded.
/* eslint-disable @typescript-eslint/no-require-imports */
const entry: typeof import('./phoneEntry') =
  Platform.OS === 'web' ? require('./preview/previewEntry') : require('./phoneEntry');

registerRootComponent(entry.Root);
