import type { ReactElement } from 'react';
import { RADIUS, useTheme } from '../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { ChoiceProps } from './SegmentedControl';
import { Row } from './Stack';
import { Touchable } from './Touchable';

/** Wraps onto further lines where its parent limits the width. */
export function Chips<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={0}
      style={{ flexWrap: 'wrap', columnGap: 8 }}
    >
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            label={getLabel(value)}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={{ paddingVertical: 4, maxWidth: '100%' }}
          >
            <Row
              gap={4}
              style={{
                minHeight: 36,
                paddingHorizontal: 14,
                borderRadius: RADIUS.pill,
                borderWidth: 1,
                borderColor: isSelected ? colors.accent : colors.divider,
                backgroundColor: isSelected ? colors.accent : colors.surface,
              }}
            >
              {isSelected && <Icon name="check" size={16} color="onAccent" />}
              <AppText
                variant="label"
                scale={0.9}
                color={isSelected ? 'onAccent' : 'text'}
              >
                {getLabel(value)}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}
