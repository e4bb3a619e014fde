import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '../palette';
import { CloseUp } from '../parts/Backdrops';
import { Bust } from '../parts/Bust';
import { OpenHand } from '../parts/Hands';
import { FrontHead } from '../parts/Heads';
import { Arrow, WaterDrop } from '../parts/Marks';

export function WuduIntention(): ReactElement {
  const palette = usePalette();
  return (
    <CloseUp>
      <Bust origin={[82, 94]} scale={2.3} />
      <G fill={palette.water} opacity={0.22}>
        <Circle cx={143} cy={58} r={26} />
        <Circle cx={122} cy={88} r={5} />
        <Circle cx={113} cy={96} r={2.5} />
      </G>
      <WaterDrop origin={[143, 57]} scale={2.3} />
    </CloseUp>
  );
}

export function WuduFace(): ReactElement {
  return (
    <CloseUp>
      <Bust origin={[108, 84]} scale={3.7} isFaceWet />
      <OpenHand
        origin={[64, 92]}
        rotation={58}
        scale={1.55}
        forearmLength={70}
        hasNails
      />
      <Arrow from={[114, 82]} to={[114, 118]} />
      <WaterDrop origin={[160, 78]} />
      <WaterDrop origin={[168, 100]} scale={0.8} />
      <WaterDrop origin={[154, 116]} scale={0.7} />
    </CloseUp>
  );
}

/** The figure faces the viewer, so its right arm is on the left. */
export function WuduRightArm(): ReactElement {
  const palette = usePalette();
  return (
    <CloseUp>
      <Path d="M98 58 72 68l4 132h66l4-132-28-10Z" fill={palette.robe} />
      <FrontHead origin={[108, 34]} scale={1.7} />
      <G strokeWidth={18} strokeLinecap="round">
        <Path d="M64 94 48 122M144 92l1 27" stroke={palette.skin} />
        <Path d="M52.5 114 48 122" stroke={palette.wetSkin} />
      </G>
      <Path
        d="M78 66q-8 1-12 8L51 94l21 12 10-16q6-20-4-24ZM138 66q12 1 14 14l4 20-23 2-3-20q-1-14 8-16Z"
        fill={palette.sleeve}
      />
      <OpenHand
        origin={[98, 151]}
        rotation={120}
        scale={0.9}
        forearmLength={62}
        coating="water"
      />
      <OpenHand
        origin={[88, 117]}
        rotation={-88}
        scale={0.88}
        forearmLength={60}
        hasNails
        isMirrored
      />
      <Arrow from={[42, 140]} to={[108, 178]} />
      <WaterDrop origin={[28, 106]} />
      <WaterDrop origin={[40, 86]} scale={0.75} />
    </CloseUp>
  );
}

export function WuduLeftArm(): ReactElement {
  return (
    <G transform="translate(200 0) scale(-1 1)">
      <WuduRightArm />
    </G>
  );
}
