import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { AppText, Card, Column } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { useTheme } from '../../../libs/styles';

export function CalibrationPrompt(): ReactElement {
  const { t } = useLocale();
  const { colors, isSingleColumn } = useTheme();
  return (
    <Card
      background="highlightTint"
      role="alert"
      style={{
        flexDirection: isSingleColumn ? 'column' : 'row',
        alignItems: 'center',
      }}
    >
      <View aria-hidden>
        <Svg width={100} height={64} viewBox="0 0 100 64">
          <G
            fill="none"
            stroke={colors.highlight}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path
              d="M50 32C36 10 6 10 6 32s30 22 44 0 44-22 44 0-30 22-44 0Z"
              strokeDasharray="1 5"
            />
            <Path d="M19 11l6 5-6 5M81 11l-6 5 6 5" />
          </G>
          <G transform="rotate(20 50 32)">
            <Rect
              x={39}
              y={13}
              width={22}
              height={38}
              rx={5}
              fill={colors.surface}
              stroke={colors.text}
              strokeWidth={2}
            />
            <Path
              d="M47 46h6"
              stroke={colors.text}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </G>
        </Svg>
      </View>
      <Column isFlexible={!isSingleColumn} gap={2}>
        <AppText variant="label">{t('qibla.calibrateTitle')}</AppText>
        <AppText variant="caption">{t('qibla.calibrateBody')}</AppText>
      </Column>
    </Card>
  );
}
