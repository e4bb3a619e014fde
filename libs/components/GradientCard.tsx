import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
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

      style={[styles.card, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.hero, overflow: 'hidden', padding: 20 },
});
