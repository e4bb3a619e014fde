import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { EmblemId } from '../../../../../libs/content/illustration-ids';
import { usePalette } from '../palette';
import { BRANCH_EMBLEMS } from './branch-emblems';
import type { Layer } from './layers';
import { PRAYER_EMBLEMS } from './prayer-emblems';
import { ROOT_EMBLEMS } from './root-emblems';

const EMBLEMS: Record<EmblemId, Layer[]> = {
  ...ROOT_EMBLEMS,
  ...BRANCH_EMBLEMS,
  ...PRAYER_EMBLEMS,
};

export function Emblem({
  id,
  size,
}: {
  id: EmblemId;
  size: number;
}): ReactElement {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      {EMBLEMS[id].map(({ color, path, strokeWidth }, index) =>
        strokeWidth ? (
          <Path
            key={index}
            d={path}
            fill="none"
            stroke={palette[color]}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : (
          <Path key={index} d={path} fill={palette[color]} />
        ),
      )}
    </Svg>
  );
}
