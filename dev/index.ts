import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { SceneHost } from './screenshots/SceneHost';

const isScreenshotRun = Platform.OS === 'web' && window.location.search === '?scenes';

registerRootComponent(isScreenshotRun ? SceneHost : SceneHost);
