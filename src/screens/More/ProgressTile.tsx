import type { ReactElement } from 'react';
import {
  AppText,
  Column,
  GradientCard,
  Icon,
  ProgressBar,
  Row,
  TintedBox,
  Touchable,
  type IconName,
} from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import {
  RADIUS,
  TRANSLUCENT_WHITE,
  useTheme,
  type GradientName,
} from '../../../libs/styles';

interface ProgressTileProps {
  section: 'courses' | 'history';
  icon: IconName;
  gradient: GradientName;
  value: number;
  total: number;
  onPress(): void;
}

export function ProgressTile({
  section,
  icon,
  gradient,
  value,
  total,
  onPress,
}: ProgressTileProps): ReactElement {
  const { t } = useLocale();
  const { isSingleColumn } = useTheme();
  const title = t(`${section}.title`);
  const progress = t(`${section}.progress`, { value, total });
  return (
    <Touchable
      label={`${title}, ${progress}`}
      onPress={onPress}
      style={!isSingleColumn && { flex: 1 }}
    >
      <GradientCard
        gradient={gradient}
        style={{
          flexGrow: 1,
          justifyContent: 'space-between',
          gap: 18,
          padding: 16,
          borderRadius: RADIUS.card + 4,
        }}
      >
        <Row>
          <TintedBox backgroundColor={TRANSLUCENT_WHITE}>
            <Icon name={icon} size={24} color="onGradient" />
          </TintedBox>
        </Row>
        <Column gap={2}>
          <AppText variant="heading" color="onGradient">
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="onGradient"
            style={{ marginBottom: 6 }}
          >
            {progress}
          </AppText>
          <ProgressBar isOnGradient progress={value / total} />
        </Column>
      </GradientCard>
    </Touchable>
  );
}
