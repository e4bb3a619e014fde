import type { ReactElement } from 'react';
import {
  AppText,
  Icon,
  IconButton,
  Row,
  Touchable,
} from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { useServices } from '../../../libs/platform';
import { RADIUS, useTheme } from '../../../libs/styles';

interface RepeatCounterProps {
  target: number;
  count: number;
  onChange(count: number): void;
}

export function RepeatCounter({
  target,
  count,
  onChange,
}: RepeatCounterProps): ReactElement {
  const { haptics } = useServices();
  const { t } = useLocale();
  const { colors } = useTheme();
  const isComplete = count >= target;
  const color = isComplete ? 'onAccent' : 'accent';
  const status = t(isComplete ? 'reader.repeatDone' : 'reader.repeat');
  const progress = t('common.countOfTotal', { value: count, total: target });

  const countRepetition = (): void => {
    haptics.playEffect(count + 1 >= target ? 'stageComplete' : 'tap');
    onChange(Math.min(target, count + 1));
  };

  return (
    <Row gap={4} style={{ paddingBottom: 16 }}>
      <Touchable
        label={`${status}, ${progress}`}
        onPress={countRepetition}
        style={{
          flex: 1,
          minHeight: 64,
          justifyContent: 'center',
          padding: 16,
          borderRadius: RADIUS.card,
          backgroundColor: isComplete ? colors.accent : colors.accentTint,
        }}
      >
        <Row gap={10} style={{ flexWrap: 'wrap' }}>
          <Icon
            name={isComplete ? 'check-circle' : 'gesture-tap'}
            color={color}
          />
          <AppText variant="label" color={color} style={{ flexGrow: 1 }}>
            {status}
          </AppText>
          <AppText variant="heading" color={color} isTabular>
            {progress}
          </AppText>
        </Row>
      </Touchable>
      <IconButton
        icon="restore"
        color="textSecondary"
        label={t('common.reset')}
        isDisabled={count === 0}
        onPress={() => onChange(0)}
      />
    </Row>
  );
}
