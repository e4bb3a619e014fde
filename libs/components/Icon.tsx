import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../localization';
import { RADIUS, useTheme, type ColorName, type Tone } from '../styles';

export type IconName = MaterialDesignIconsIconName;

/** Icons that point along the reading direction. */
const MIRRORED_ICONS: IconName[] = [
  'chevron-left',
  'chevron-right',
  'undo',
  'format-list-bulleted',
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({
  name,
  size = 22,
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useLocale().isRtl && MIRRORED_ICONS.includes(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}

interface TintedBoxProps {
  tone?: Tone;
  size?: number;
  /** Replaces the tone's tint. */
  backgroundColor?: string;
  children: ReactElement;
}

export function TintedBox({
  tone = 'accent',
  size = 44,
  backgroundColor,
  children,
}: TintedBoxProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        minWidth: size,
        minHeight: size,
        borderRadius: size > 60 ? RADIUS.hero : RADIUS.iconBox,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: backgroundColor ?? colors[`${tone}Tint`],
      }}
    >
      {children}
    </View>
  );
}

export function IconBox({
  name,
  tone = 'accent',
  size = 44,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return (
    <TintedBox tone={tone} size={size}>
      <Icon name={name} size={size * 0.54} color={tone} />
    </TintedBox>
  );
}
