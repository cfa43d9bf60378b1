import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { FaceRegion } from '@domain/contracts/analyzeSkin';

import { Canvas } from './Canvas';
import { Head } from './Head';

const REGION_PATHS: Record<FaceRegion, string> = {
  forehead:
    'M62 44C74 44.5 86 46 98 44C103 44 104 55 98 55.5C86 57 74 57 62 55.5C56 55 57 44 62 44Z',
  nose: 'M80 63C83 63 83.5 68 84.5 73C86 79 89 84 87.5 87C85 91.5 75 91.5 72.5 87C71 84 74 79 75.5 73C76.5 68 77 63 80 63Z',
  cheeks:
    'M56 79C60 79.5 64 80.5 67 80.5C71 82 67 93 61 96C56 97 50 80 56 79ZM104 79C100 79.5 96 80.5 93 80.5C89 82 93 93 99 96C104 97 110 80 104 79Z',
  chin: 'M70 111C70 106 90 106 90 111C90 118.5 70 118.5 70 111Z',
  eyeArea:
    'M55 69C55 63.5 74.5 64 74.5 70C74.5 79.5 55 79 55 69ZM105 69C105 63.5 85.5 64 85.5 70C85.5 79.5 105 79 105 69Z',
};

interface FaceMapProps {
  regions: readonly FaceRegion[];
  size: number;
}

export function FaceMap({ regions, size }: FaceMapProps): ReactElement {
  return (
    <Canvas size={size} hasDisc>
      {(paints) => (
        <G transform="translate(-9.6 -3) scale(1.12)">
          <Head paints={paints}>
            {regions.map((region) => (
              <Path
                key={region}
                d={REGION_PATHS[region]}
                fill={paints.accent}
                fillOpacity={0.6}
                stroke={paints.emphasis}
                strokeWidth={0.8}
              />
            ))}
          </Head>
        </G>
      )}
    </Canvas>
  );
}
