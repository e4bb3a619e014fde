import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { AppText, Card, Column, Row } from '../../../libs/components';
import type { TimelineEntry } from '../../../libs/content';
import { useLocale } from '../../../libs/localization';
import { useTheme } from '../../../libs/styles';
import { formatHistoricalDate } from './format-history';

const NODE_X = 8;
const NODE_Y = 10;

export function Timeline({
  entries,
}: {
  entries: TimelineEntry[];
}): ReactElement {
  const locale = useLocale();
  const { colors } = useTheme();
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {locale.t('history.timeline')}
      </AppText>
      <View>
        {entries.map((entry, index) => {
          const isLast = index === entries.length - 1;
          return (
            <Row key={index} accessible style={styles.entry}>
              <View aria-hidden style={styles.rail}>
                <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
                  <Line
                    x1={NODE_X}
                    x2={NODE_X}
                    y1={index === 0 ? NODE_Y : 0}
                    y2={isLast ? NODE_Y : '100%'}
                    stroke={colors.divider}
                    strokeWidth={2}
                  />
                  <Circle
                    cx={NODE_X}
                    cy={NODE_Y}
                    r={5.5}
                    fill={colors.surface}
                    stroke={colors.accent}
                    strokeWidth={4}
                  />
                </Svg>
              </View>
              <Column isFlexible style={!isLast && styles.gap}>
                <AppText variant="caption" weight="bold" color="accent">
                  {formatHistoricalDate(entry, locale)}
                </AppText>
                <AppText>{entry.label}</AppText>
              </Column>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: 'stretch' },
  rail: { width: 2 * NODE_X },
  gap: { paddingBottom: 16 },
});
