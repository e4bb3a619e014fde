import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../libs/styles';

export const DIAL_VIEW_BOX = '-170 -170 340 340';

const RADIUS = 140;
const TICK_ANGLES = Array.from({ length: 72 }, (_, index) => index * 5);
const SUN_RAY_ANGLES = [0, 45, 90, 135];
const SUN_COLOR = '#E9A820';

function Kaaba(): ReactElement {
  return (
    <G>
      <Path d="M0-15l14 6-14 6-14-6Z" fill="#4A515B" />
      <Path d="M-14-9L0-3v19l-14-6Z" fill="#101317" />
      <Path d="M14-9L0-3v19l14-6Z" fill="#262B32" />
      <Path d="M-14-4L0 2l14-6v3.5L0 5.5l-14-6Z" fill="#E9C46A" />
    </G>
  );
}

interface DialFaceProps {
  size: number;
  bearing: number;
  sunAzimuth?: number;
  isAligned: boolean;
}

export function DialFace({
  size,
  bearing,
  sunAzimuth,
  isAligned,
}: DialFaceProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
      <Circle
        r={RADIUS + 11}
        fill={isAligned ? colors.accentTint : colors.surfaceMuted}
      />
      <Circle
        r={RADIUS}
        fill={colors.surface}
        stroke={isAligned ? colors.accent : colors.divider}
        strokeWidth={3}
      />
      {TICK_ANGLES.map(angle => {
        const isMajor = angle % 30 === 0;
        return (
          <Line
            key={angle}
            y1={8 - RADIUS}
            y2={(isMajor ? 20 : 14) - RADIUS}
            stroke={colors.textSecondary}
            strokeWidth={isMajor ? 2 : 0.8}
            opacity={isMajor ? 1 : 0.6}
            transform={`rotate(${angle})`}
          />
        );
      })}
      {[0, 45].map(angle => (
        <Rect
          key={angle}
          x={-52}
          y={-52}
          width={104}
          height={104}
          fill="none"
          stroke={colors.highlight}
          opacity={0.3}
          transform={`rotate(${angle})`}
        />
      ))}
      {sunAzimuth !== undefined && (
        <G transform={`rotate(${sunAzimuth}) translate(0 ${-RADIUS})`}>
          <Circle r={16} fill={colors.surface} stroke={colors.divider} />
          {SUN_RAY_ANGLES.map(angle => (
            <Line
              key={angle}
              y1={-11}
              y2={11}
              stroke={SUN_COLOR}
              strokeWidth={2}
              strokeLinecap="round"
              transform={`rotate(${angle})`}
            />
          ))}
          <Circle
            r={7}
            fill={SUN_COLOR}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </G>
      )}
      <G transform={`rotate(${bearing}) translate(0 ${-RADIUS})`}>
        <Circle
          r={26}
          fill={colors.onGradient}
          stroke={colors.accent}
          strokeWidth={3}
        />
        <Kaaba />
      </G>
    </Svg>
  );
}
