import { exportBundle, formatMegabytes } from '../../dev/scripts/exportBundle';
import type { Measurement } from '../task';

export async function benchmark(): Promise<Measurement[]> {
  const { codeBytes, assetBytes } = exportBundle('ios');
  return [
    { name: 'iOS Hermes bytecode', value: formatMegabytes(codeBytes), target: '6.5 MB or less' },
    { name: 'Bundled assets', value: formatMegabytes(assetBytes), target: '1.75 MB or less' },
  ];
}
