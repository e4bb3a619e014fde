import type { ReactElement } from 'react';
import type { Tone } from '../styles';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBox, type IconName } from './Icon';
import { Column } from './Stack';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({
  icon,
  tone,
  title,
  body,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column
      gap={20}
      style={{
        alignItems: 'center',
        paddingHorizontal: 16,
        paddingVertical: 40,
      }}
    >
      <IconBox name={icon} tone={tone} size={88} />
      <Column gap={6}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {body ? (
          <AppText color="textSecondary" align="center">
            {body}
          </AppText>
        ) : null}
      </Column>
      {action && <Button label={action.label} onPress={action.onPress} />}
    </Column>
  );
}
