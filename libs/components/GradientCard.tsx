import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { GRADIENTS, RADIUS, type GradientName } from '../styles';

export function GradientCard({
  gradient,
  style,
  ...props
}: ViewProps & { gradient: GradientName }): ReactElement {
  return (
    <LinearGradient
      {...props}
      colors={GRADIENTS[gradient]}

      style={[
        { borderRadius: RADIUS.hero, overflow: 'hidden', padding: 20 },
        style,
      ]}
    />
  );
}
