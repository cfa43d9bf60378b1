import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const SAMPLE_SELFIE = readFileSync(join(__dirname, '../../dev/samples/selfie.jpg'));
