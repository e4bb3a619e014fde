import type { ReactElement, ReactNode } from 'react';
import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  children: ReactNode;
}

/** A control with its label above and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps): ReactElement {
  return (
    <Column gap={8}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <Row role="alert" gap={6}>
          <Icon name="alert-circle-outline" size={18} color="error" />
          <AppText variant="caption" color="error">
            {error}
          </AppText>
        </Row>
      ) : null}
      {!error && <Caption text={hint} />}
    </Column>
  );
}
