import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';

const POINTS = ['north', 'east', 'south', 'west'] as const;
const INSET_SHARE = 0.155;

/** Native text over the dial's face, because SVG text does not join Arabic letters on phones. */
export function CardinalPoints({ size }: { size: number }): ReactElement {
  const { t } = useLocale();
  return (
    <>
      {POINTS.map((point, index) => (
        <View
          key={point}
          style={[
            StyleSheet.absoluteFill,
            {
              paddingTop: size * INSET_SHARE,
              transform: [{ rotate: `${index * 90}deg` }],
            },
          ]}
        >
          <AppText
            variant="label"
            weight="bold"
            scale={0.92}
            maxFontScale={1}
            align="center"
            color={point === 'north' ? 'error' : 'textSecondary'}
          >
            {t(`qibla.${point}`)}
          </AppText>
        </View>
      ))}
    </>
  );
}
