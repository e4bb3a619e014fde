import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { usePalette } from '../palette';
import { ProfileBackdrop } from '../parts/Backdrops';
import { OpenHand, ProfileHand } from '../parts/Hands';
import { ProfileHead } from '../parts/Heads';
import { Limb } from '../parts/Limb';

function Foot({ heelX }: { heelX: number }): ReactElement {
  const palette = usePalette();
  return (
    <Path
      d={`M${heelX + 1} 166h9q0 8 12 12.5 3 3.5-1 3.5h-18q-4 0-2-7Z`}
      fill={palette.skin}
      stroke={palette.skinShade}
      strokeWidth={0.5}
    />
  );
}

function UprightFigure(): ReactElement {
  const palette = usePalette();
  return (
    <G>
      <Foot heelX={80} />
      <ProfileHead origin={[90, 32]} hasCap />
      <Path
        d="M82 45c-8 7-9 18-7 32 2 12-2 20-2 32l-2 60q16 4 32 0l-2-72c1-16 4-34-8-47Z"
        fill={palette.robe}
      />
      <Path
        d="M82 118l-2 46M93 130v34"
        stroke={palette.robeShade}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
    </G>
  );
}

export function Ruku(): ReactElement {
  const palette = usePalette();
  return (
    <G>
      <ProfileBackdrop />
      <Foot heelX={60} />
      <ProfileHead origin={[134, 92]} rotation={84} hasCap />
      <Path
        d="M121 85c-4-5-10-5-18-5H68c-14 0-20 9-19 22l4 36-1 31q14 4 28 0l1-34 1-26c14 1 32 0 38-11Z"
        fill={palette.robe}
      />
      <Path
        d="M82 109q-6-1-10-6M63 124l-1 40"
        fill="none"
        stroke={palette.robeShade}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
      <OpenHand origin={[80, 128]} rotation={200} scale={0.46} />
      <Limb
        joints={[
          [108, 91],
          [94, 110],
          [80, 128],
        ]}
        color={palette.sleeve}
      />
    </G>
  );
}

export function Qunut(): ReactElement {
  const palette = usePalette();
  return (
    <G>
      <ProfileBackdrop />
      <ProfileHand origin={[116, 45]} rotation={68} scale={0.55} isShaded />
      <Limb
        joints={[
          [90, 57],
          [107, 70],
          [116, 45],
        ]}
        color={palette.robeShade}
      />
      <UprightFigure />
      <ProfileHand origin={[119, 49]} rotation={72} scale={0.55} />
      <Limb
        joints={[
          [86, 59],
          [107, 74],
          [119, 49],
        ]}
        color={palette.sleeve}
      />
    </G>
  );
}

/** The figure faces right, so the far arm is the left one. */
export function WitrQunut(): ReactElement {
  const palette = usePalette();
  return (
    <G>
      <ProfileBackdrop />
      <ProfileHand origin={[117, 46]} rotation={70} scale={0.55} />
      <Limb
        joints={[
          [90, 57],
          [107, 71],
          [117, 46],
        ]}
        color={palette.robeShade}
      />
      <UprightFigure />
      <Path
        d="M120 93c-9 14-7 25 0 25s9-11 0-25"
        fill="none"
        stroke={palette.gold}
        strokeWidth={3.4}
        strokeDasharray="0.1 3.9"
        strokeLinecap="round"
      />
      <Path d="M120 120l2.5 8h-5Z" fill={palette.gold} />
      <Path
        d="M107 88l9-1.5q6-.5 7 3.5c1 4-2 6.5-6 6l-10-2Z"
        fill={palette.skin}
        stroke={palette.skinShade}
        strokeWidth={0.5}
      />
      <Limb
        joints={[
          [86, 59],
          [87, 86],
          [110, 91],
        ]}
        color={palette.sleeve}
      />
    </G>
  );
}
