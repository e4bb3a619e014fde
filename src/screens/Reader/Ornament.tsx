import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText, Row } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { useTheme } from '../../../libs/styles';

const SIZE = 40;
const EIGHT_POINTED_STAR =
  'M20 1l5.6 5.6h7.8v7.8L39 20l-5.6 5.6v7.8h-7.8L20 39l-5.6-5.6H6.6v-7.8L1 20l5.6-5.6V6.6h7.8Z';

/** A rule with an eight-pointed star, which holds the section's number if there is one. */
export function Ornament({ number }: { number?: number }): ReactElement {
  const { colors } = useTheme();
  const { formatDigits } = useLocale();
  const rule = (
    <View style={[styles.rule, { backgroundColor: colors.highlight }]} />
  );
  return (
    <Row style={styles.container}>
      {rule}
      <View style={styles.star}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={SIZE} height={SIZE}>
            <Path
              d={EIGHT_POINTED_STAR}
              fill={colors.highlightTint}
              stroke={colors.highlight}
              strokeOpacity={0.6}
            />
          </Svg>
        </View>
        {number !== undefined && (
          <AppText
            variant="tiny"
            weight="bold"
            color="highlight"
            align="center"
            maxFontScale={1}
          >
            {formatDigits(number)}
          </AppText>
        )}
      </View>
      {rule}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 8 },
  rule: { flex: 1, height: 1, opacity: 0.3 },
  star: { width: SIZE, height: SIZE, justifyContent: 'center' },
});
