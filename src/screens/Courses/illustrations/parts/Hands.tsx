import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { createTransform, type Placement } from '../geometry';
import { usePalette } from '../palette';

const OPEN_HAND_OUTLINE =
  'C-7-4-10-7-12-11l-3.8-8.5c-1.3-3.2 2.6-4.8 4.3-1.9L-9-16.5V-35a2.3 2.3 0 0 1 4.6 0v-3a2.3 2.3 0 0 1 4.6 0v2a2.3 2.3 0 0 1 4.6 0v5a2.1 2.1 0 0 1 4.2 0v17C9-8 7-4 6.5 0';
const FINGER_GAPS = 'M-4.4-35v13M.2-36v13.5M4.8-31v9.5';
const NAILS = 'M-6.7-34.6v1.2M-2.1-37.6v1.2M2.5-35.6v1.2M6.9-30.7v1';

interface OpenHandProps extends Placement {
  forearmLength?: number;
  /** The length of a sleeve that starts at the end of the forearm. */
  sleeveLength?: number;
  hasNails?: boolean;
  /** Marks the hand that is being washed or wiped. */
  coating?: 'water' | 'dust';
}

/** The origin is the wrist. The fingers point up and the thumb is on the left, as on the back of a right hand. */
export function OpenHand({
  forearmLength = 2,
  sleeveLength = 0,
  hasNails = false,
  coating,
  ...placement
}: OpenHandProps): ReactElement {
  const palette = usePalette();
  const coatingColors = { water: palette.wetSkin, dust: palette.dustySkin };
  const halfWidth = 6.5 + forearmLength * 0.065;
  const outline = `M${-halfWidth} ${forearmLength}L-6.5 0${OPEN_HAND_OUTLINE}L${halfWidth} ${forearmLength}`;
  return (
    <G
      transform={createTransform(placement)}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d={outline}
        fill={coating ? coatingColors[coating] : palette.skin}
      />
      <Path
        d={outline + FINGER_GAPS}
        fill="none"
        stroke={coating === 'water' ? palette.water : palette.skinShade}
        strokeWidth={0.8}
      />
      {hasNails && <Path d={NAILS} stroke={palette.nail} strokeWidth={2.4} />}
      {sleeveLength > 0 && (
        <Path
          d={`M${-halfWidth - 1.5} ${forearmLength}H${halfWidth + 1.5}l4 ${sleeveLength}H${-halfWidth - 5.5}Z`}
          fill={palette.sleeve}
          stroke={palette.sleeve}
          strokeWidth={1.5}
        />
      )}
    </G>
  );
}

/** The origin is the wrist. The fingers point up and the palm faces left. */
export function ProfileHand({
  isShaded = false,
  ...placement
}: Placement & { isShaded?: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <G
      transform={createTransform(placement)}
      stroke={palette.skinShade}
      strokeWidth={0.8}
      strokeLinecap="round"
    >
      <Path
        d="M-5 5V0c-2-6-2-13 0-19l-.5-15c0-4 4.5-4.5 5.5-.5L4.5-19C6.5-12 6-6 5 0v5"
        fill={isShaded ? palette.skinShade : palette.skin}
      />
      <Path d="M.5-8c0-4-.5-8-1.5-13-.6-2.6-4-2.4-4 .5" fill="none" />
    </G>
  );
}
