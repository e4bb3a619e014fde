import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { usePalette } from '../palette';
import { ProfileBackdrop } from '../parts/Backdrops';
import { ProfileHand } from '../parts/Hands';
import { ProfileHead } from '../parts/Heads';
import { Limb } from '../parts/Limb';

export function Sajdah(): ReactElement {
  const palette = usePalette();
  return (
    <G>
      <ProfileBackdrop turbahX={164} />
      <Path
        d="M38 161l-14-5q-7-1-6.5 6l2 15q.5 5 5 5h7q2-3-3-4.5l1-5 8 1Z"
        fill={palette.skin}
        stroke={palette.skinShade}
        strokeWidth={0.6}
      />
      <ProfileHead origin={[161, 163]} rotation={108} scale={1.3} hasCap />
      <Path
        d="M148 146c-10-14-42-32-68-34-16-1-24 11-20 25 3 10 10 18 14 25l-39-3-2 16 52 7c12 1 15-6 13-14l-3-15c14 6 36 14 48 9Z"
        fill={palette.robe}
      />
      <Path
        d="M74 162l8 3M95 153l-4-10"
        stroke={palette.robeShade}
        strokeWidth={1.4}
        strokeLinecap="round"
      />
      <ProfileHand
        origin={[130, 178.4]}
        rotation={90}
        scale={0.62}
        isMirrored
      />
      <Limb
        joints={[
          [131, 145],
          [108, 160],
          [131, 176.5],
        ]}
        color={palette.sleeve}
        radius={8}
      />
    </G>
  );
}

export function Sitting(): ReactElement {
  const palette = usePalette();
  return (
    <G>
      <ProfileBackdrop turbahX={170} />
      <Path
        d="M72 168H60q-5 0-8 5l-10 5.5q-3 3.5 2 3.5h28Z"
        fill={palette.skin}
        stroke={palette.skinShade}
        strokeWidth={0.6}
      />
      <ProfileHead origin={[87, 68]} rotation={14} scale={1.3} hasCap />
      <Path
        d="M73 84c-10 9-11 22-10 38 0 14-6 22-5 34q1 11 10 13v13h58c14 0 16-18 2-23l-33-13c1-18 7-40-7-54Z"
        fill={palette.robe}
      />
      <Path
        d="M68 169q26 2 50 1"
        fill="none"
        stroke={palette.robeShade}
        strokeWidth={1.4}
        strokeLinecap="round"
      />
      <ProfileHand origin={[105, 147]} rotation={112} scale={0.62} isMirrored />
      <Limb
        joints={[
          [78, 102],
          [81, 133],
          [106, 147],
        ]}
        color={palette.sleeve}
        radius={8}
      />
    </G>
  );
}
