import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { createTransform, type Placement } from '../geometry';
import { usePalette } from '../palette';
import { FrontHead } from './Heads';

/** Head and shoulders from the front. The origin is the centre of the head. */
export function Bust({
  isFaceWet = false,
  ...placement
}: Placement & { isFaceWet?: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <G transform={createTransform(placement)}>
      <Path
        d="M-5 15-18 20c-5 2-7 6-7 12l-2 40h54l-2-40c0-6-2-10-7-12L5 15Z"
        fill={palette.robe}
      />
      <Path
        d="M0 19v16M-17.5 33v39M17.5 33v39"
        stroke={palette.robeShade}
        strokeWidth={0.8}
        strokeLinecap="round"
      />
      <FrontHead origin={[0, 0]} isWet={isFaceWet} />
    </G>
  );
}
