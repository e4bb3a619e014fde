import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, useTheme } from '../styles';
import { AppText } from './AppText';
import { Field } from './Field';
import { Touchable } from './Touchable';

/** A choice of one value among a few. */
export interface ChoiceProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: NoInfer<Value>): string;
  onSelect(value: NoInfer<Value>): void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
  isDisabled,
}: ChoiceProps<Value>): ReactElement {
  const { colors, cardShadow, isDark, isSingleColumn } = useTheme();
  const selectedStyle = {
    backgroundColor: isDark ? colors.divider : colors.surface,
    boxShadow: cardShadow,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={{
        flexDirection: isSingleColumn ? 'column' : 'row',
        padding: 3,
        borderRadius: RADIUS.control,
        backgroundColor: colors.surfaceMuted,
      }}
    >
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            label={getLabel(value)}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(value)}
            style={[
              {
                justifyContent: 'center',
                paddingHorizontal: 4,
                borderRadius: RADIUS.iconBox,
              },
              !isSingleColumn && { flex: 1 },
              isSelected && selectedStyle,
            ]}
          >
            <AppText
              variant="label"
              scale={0.92}
              align="center"
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'text' : 'textSecondary'}
            >
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A segmented control under its visible label. */
export function SegmentedField<Value extends string | number>(
  props: ChoiceProps<Value>,
): ReactElement {
  return (
    <Field label={props.label}>
      <SegmentedControl {...props} />
    </Field>
  );
}
