import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { createTransform, type Placement } from '../geometry';
import { usePalette } from '../palette';

/** The origin is the centre of the head, which is 26 units high. */
interface HeadProps extends Placement {
  hasCap?: boolean;
}

const FACE =
  'M-8.6-3C-8.6-7-7-8.2 0-8.2S8.6-7 8.6-3C8.6 6 5.5 12 0 12S-8.6 6-8.6-3Z';

export function FrontHead({
  hasCap = false,
  isWet = false,
  ...placement
}: HeadProps & { isWet?: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <G transform={createTransform(placement)}>
      <Path d="M-4.4 8h8.8v8L0 20l-4.4-4Z" fill={palette.skinShade} />
      <Ellipse cx={-9.2} cy={1} rx={1.8} ry={2.8} fill={palette.skinShade} />
      <Ellipse cx={9.2} cy={1} rx={1.8} ry={2.8} fill={palette.skinShade} />
      <Path
        d="M-9 1C-12-11-6-13.5 0-13.5S12-11 9 1C8.5 9 5 13.5 0 13.5S-8.5 9-9 1Z"
        fill={palette.hair}
      />
      <Path d={FACE} fill={isWet ? palette.wetSkin : palette.skin} />
      {hasCap && (
        <Path
          d="M-10.2-5.5C-10.6-12-6-14.6 0-14.6s10.6 2.6 10.2 9.1C4-7.5-4-7.5-10.2-5.5Z"
          fill={palette.cap}
        />
      )}
    </G>
  );
}

/** Faces right. The cap leaves the forehead bare for sajdah. */
export function ProfileHead({
  hasCap = false,
  ...placement
}: HeadProps): ReactElement {
  const palette = usePalette();
  return (
    <G transform={createTransform(placement)}>
      <Path d="M-7 4H3l-.5 14h-11Z" fill={palette.skinShade} />
      <Path
        d="M-10-3C-10-15 10-15 10.3-3L10.2-1l2 4-2 1C10.3 9 9 12.5 5.5 12.5-1 12.5-10 7-10-3Z"
        fill={palette.skin}
      />
      <Path
        d="M-.5 0C0 6 3 10 9.5 9.5 9 12.5 7.5 13.8 5 13.5 0 13-2.5 8-2.5 2Z"
        fill={palette.hair}
      />
      <Path
        d="M9.3-7.8C7-15-11-16.5-11.2-3-11.2 2-9 5-7 7L-3 2 0 1.5C0-3 3-3.5 3.5-7Z"
        fill={palette.hair}
      />
      <Ellipse cx={-2.6} cy={1.4} rx={2} ry={2.9} fill={palette.skinShade} />
      {hasCap && (
        <Path
          d="M-11.6-3C-12.5-15.5 4-18 9.2-8.6 2-8.2-5-6.2-11.6-3Z"
          fill={palette.cap}
        />
      )}
    </G>
  );
}
