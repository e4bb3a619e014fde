import type { ReactElement } from 'react';
import { useLocale } from '../localization';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface StepperProps {
  label: string;
  value: number;
  /** The value runs from `-limit` to `limit`. */
  limit: number;
  displayValue: string;
  isDisabled?: boolean;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  limit,
  displayValue,
  isDisabled,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useLocale();
  const colors = { color: 'accent', background: 'accentTint' } as const;
  return (
    <Row gap={4} style={{ justifyContent: 'space-between' }}>
      <IconButton
        {...colors}
        icon="minus"
        label={t('common.decrease', { name: label })}
        isDisabled={isDisabled || value <= -limit}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        variant="heading"
        align="center"
        isTabular
        aria-live="polite"
        style={{ minWidth: 44 }}
      >
        {displayValue}
      </AppText>
      <IconButton
        {...colors}
        icon="plus"
        label={t('common.increase', { name: label })}
        isDisabled={isDisabled || value >= limit}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
