import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { usePalette } from '../palette';
import { Mihrab } from '../parts/Backdrops';
import { OpenHand } from '../parts/Hands';
import { FrontHead } from '../parts/Heads';
import { Limb } from '../parts/Limb';

/** Draws `arm` on the left and its reflection on the right. */
function FrontFigure({ arm }: { arm: ReactElement }): ReactElement {
  const palette = usePalette();
  return (
    <G>
      <Mihrab />
      <Path d="M66 170h68l18 24q2 4-3 4H51q-5 0-3-4Z" fill={palette.mat} />
      <Ellipse cx={100} cy={191} rx={7.5} ry={3.4} fill={palette.clay} />
      <Path
        d="M88 166h7l.5 12c0 4-10.5 4-10.5 0ZM112 166h-7l-.5 12c0 4 10.5 4 10.5 0Z"
        fill={palette.skin}
        stroke={palette.skinShade}
        strokeWidth={0.5}
      />
      <Path
        d="M95 45 82 50l2 42-5 76q21 5 42 0l-5-76 2-42-13-5Z"
        fill={palette.robe}
      />
      <Path
        d="M100 50v24M93 116l-2 48M108 126l1.5 38"
        stroke={palette.robeShade}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
      <FrontHead origin={[100, 30]} hasCap />
      {arm}
      <G transform="translate(200 0) scale(-1 1)">{arm}</G>
    </G>
  );
}

export function Standing(): ReactElement {
  const palette = usePalette();
  return (
    <FrontFigure
      arm={
        <G>
          <OpenHand origin={[81, 104]} rotation={174} scale={0.44} />
          <Limb
            joints={[
              [82, 56],
              [78, 82],
              [81, 104],
            ]}
            color={palette.sleeve}
            radius={6.2}
          />
        </G>
      }
    />
  );
}

export function Takbir(): ReactElement {
  const palette = usePalette();
  return (
    <FrontFigure
      arm={
        <G>
          <OpenHand origin={[78, 43]} rotation={6} scale={0.48} isMirrored />
          <Limb
            joints={[
              [83, 56],
              [68, 72],
              [77.6, 44],
            ]}
            color={palette.sleeve}
            radius={6.2}
          />
        </G>
      }
    />
  );
}
