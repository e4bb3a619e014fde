import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { usePalette } from '../palette';
import { CloseUp } from '../parts/Backdrops';
import { OpenHand, ProfileHand } from '../parts/Hands';
import { ProfileHead } from '../parts/Heads';
import { Arrow } from '../parts/Marks';

export function WuduHead(): ReactElement {
  const palette = usePalette();
  return (
    <CloseUp>
      <ProfileHead origin={[80, 104]} scale={3.2} rotation={8} />
      <Path
        d="M46 144c-14 12-20 32-20 58h84c0-18-10-34-26-46Z"
        fill={palette.robe}
      />
      <Path
        d="M84 65q18 2 26 16"
        fill="none"
        stroke={palette.water}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <ProfileHand origin={[124, 72]} rotation={-62} scale={1.35} />
      <Path
        d="M126 66q8 2 10 10l21 62q4 14-9 20l-38 20-10-24 33-15-11-57-3-5Z"
        fill={palette.skin}
      />
      <Path
        d="M60 168l50-21 13 29-48 24c-20 4-30-24-15-32Z"
        fill={palette.sleeve}
      />
      <Arrow from={[82, 36]} control={[112, 32]} to={[134, 48]} />
    </CloseUp>
  );
}

export function WuduFeet(): ReactElement {
  const palette = usePalette();
  return (
    <CloseUp>
      <Path d="M0 160h200v40H0Z" fill={palette.softAccent} opacity={0.35} />
      <Path
        d="M34 50l6 62c0 14-8 22-8 34q0 14 16 14c18 0 26-4 42-3s30 3 44 3h22c10 0 10-11 1-13l-20-4c-26-8-48-22-62-38l3-55Z"
        fill={palette.skin}
        stroke={palette.skinShade}
        strokeWidth={1.1}
      />
      <Path
        d="M75 105c14 16 36 30 62 38l20 4q4 1 6 4c-34 0-70-10-96-34Z"
        fill={palette.wetSkin}
      />
      <Path
        d="M50 120q2 8 9 6M142 155l14 1M134 159l10-1"
        fill="none"
        stroke={palette.skinShade}
        strokeWidth={1.1}
        strokeLinecap="round"
      />
      <Path d="M24 0h62l-2 70q-28 6-55 0Z" fill={palette.robe} />
      <OpenHand
        origin={[141, 96]}
        rotation={168}
        scale={1.35}
        forearmLength={44}
        sleeveLength={40}
        hasNails
      />
      <Arrow from={[128, 132]} control={[104, 122]} to={[86, 102]} />
    </CloseUp>
  );
}
