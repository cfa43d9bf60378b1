import { buildSync } from 'esbuild';

import { FUNCTIONS_DIRECTORY, getBuildOptions } from './buildOptions';

buildSync(getBuildOptions(FUNCTIONS_DIRECTORY));
