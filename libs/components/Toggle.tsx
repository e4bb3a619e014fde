import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, useTheme } from '../styles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** Drawn here because the native switch mirrors with the device's language, not the app's, and shows its state by colour alone. */
export function Toggle({
  label,
  isOn,
  isDisabled,
  onChange,
}: ToggleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={{ justifyContent: 'center', paddingHorizontal: 8 }}
    >
      <View
        style={{
          width: 50,
          height: 30,
          borderRadius: RADIUS.pill,
          borderWidth: 2,
          borderColor: isOn ? colors.accent : colors.textSecondary,
          backgroundColor: isOn ? colors.accent : colors.surfaceMuted,
          paddingHorizontal: isOn ? 2 : 5,
          justifyContent: 'center',
          alignItems: isOn ? 'flex-end' : 'flex-start',
        }}
      >
        <View
          style={{
            width: isOn ? 22 : 16,
            aspectRatio: 1,
            borderRadius: RADIUS.pill,
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: isOn ? colors.onAccent : colors.textSecondary,
          }}
        >
          {isOn && <Icon name="check" size={15} color="accent" />}
        </View>
      </View>
    </Touchable>
  );
}
