import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { usePalette } from '../palette';
import { CloseUp } from '../parts/Backdrops';
import { Bust } from '../parts/Bust';
import { OpenHand } from '../parts/Hands';
import { Arrow } from '../parts/Marks';

const EARTH_GRAINS =
  'M34 144h.1M44 160h.1M46 130h.1M70 172h.1M100 166h.1M126 174h.1M156 160h.1M166 142h.1M154 130h.1';

export function TayammumStrike(): ReactElement {
  const palette = usePalette();
  return (
    <CloseUp>
      <Ellipse cx={100} cy={156} rx={110} ry={56} fill={palette.sand} />
      <Path
        d={EARTH_GRAINS}
        stroke={palette.clay}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <OpenHand
        origin={[72, 98]}
        rotation={180}
        scale={1.5}
        forearmLength={16}
        sleeveLength={60}
        hasNails
      />
      <OpenHand
        origin={[128, 98]}
        rotation={180}
        scale={1.5}
        forearmLength={16}
        sleeveLength={60}
        hasNails
        isMirrored
      />
      <Arrow from={[34, 68]} to={[34, 110]} />
      <Arrow from={[166, 68]} to={[166, 110]} />
    </CloseUp>
  );
}

export function TayammumForehead(): ReactElement {
  return (
    <CloseUp>
      <Bust origin={[100, 88]} scale={3.7} />
      <OpenHand
        origin={[84, 90]}
        rotation={9}
        scale={1.4}
        forearmLength={40}
        sleeveLength={50}
        hasNails
      />
      <OpenHand
        origin={[116, 90]}
        rotation={-9}
        scale={1.4}
        forearmLength={40}
        sleeveLength={50}
        hasNails
        isMirrored
      />
      <Arrow from={[46, 54]} to={[46, 86]} />
      <Arrow from={[154, 54]} to={[154, 86]} />
    </CloseUp>
  );
}

/** Both hands are seen as the learner sees their own. */
export function TayammumRightHand(): ReactElement {
  return (
    <CloseUp>
      <OpenHand
        origin={[120, 116]}
        scale={2.2}
        forearmLength={20}
        sleeveLength={30}
        coating="dust"
        hasNails
      />
      <OpenHand
        origin={[66, 142]}
        rotation={68}
        scale={2}
        forearmLength={8}
        sleeveLength={40}
        hasNails
        isMirrored
      />
      <Arrow from={[158, 116]} to={[158, 48]} />
    </CloseUp>
  );
}

export function TayammumLeftHand(): ReactElement {
  return (
    <G transform="translate(200 0) scale(-1 1)">
      <TayammumRightHand />
    </G>
  );
}
