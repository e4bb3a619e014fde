import { useId, type PropsWithChildren, type ReactElement } from 'react';
import { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../palette';

export function Mihrab(): ReactElement {
  const palette = usePalette();
  return (
    <Path
      d="M14 184V76C14 30 72 22 100 2c28 20 86 28 86 74v108Z"
      fill={palette.surface}
    />
  );
}

/** A mihrab, and a mat and turbah seen from the side. The top of the mat is at y = 182. */
export function ProfileBackdrop({
  turbahX = 160,
}: {
  turbahX?: number;
}): ReactElement {
  const palette = usePalette();
  return (
    <G>
      <Mihrab />
      <Rect x={6} y={182} width={188} height={6} rx={3} fill={palette.mat} />
      <Rect
        x={turbahX - 8}
        y={176.5}
        width={16}
        height={5.5}
        rx={1.8}
        fill={palette.clay}
      />
    </G>
  );
}

/** Clips its children to a disc, so that limbs can extend beyond the drawing. */
export function CloseUp({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  const clipId = useId();
  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          <Circle cx={100} cy={100} r={98} />
        </ClipPath>
      </Defs>
      <Circle cx={100} cy={100} r={98} fill={palette.surface} />
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </G>
  );
}
