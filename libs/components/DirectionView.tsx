import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useLocale } from '../localization';

/** Fills its parent and sets the layout direction: the language's, unless `direction` is given. A modal needs its own. */
export function DirectionView({
  direction,
  style,
  ...props
}: ViewProps & { direction?: 'ltr' | 'rtl' }): ReactElement {
  const { isRtl } = useLocale();
  const dir = direction ?? (isRtl ? 'rtl' : 'ltr');
  // Phones read the style, and browsers the `dir` attribute.
  const directionProps = { dir, style: [{ flex: 1, direction: dir }, style] };
  return <View {...props} {...directionProps} />;
}
