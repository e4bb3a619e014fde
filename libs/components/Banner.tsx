import type { ReactElement } from 'react';
import { useLocale } from '../localization';
import type { Tone } from '../styles';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

export function Banner({
  message,
  icon = 'information-outline',
  tone = 'highlight',
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useLocale();
  return (
    <Card
      background={`${tone}Tint`}
      aria-live="polite"
      style={{ padding: 14, gap: 8 }}
    >
      <Row gap={10} style={{ alignItems: 'flex-start' }}>
        <Icon name={icon} color={tone} />
        <AppText scale={0.95} style={{ flex: 1 }}>
          {message}
        </AppText>
      </Row>
      {(action || onDismiss) && (
        <Row gap={4} style={{ justifyContent: 'flex-end', flexWrap: 'wrap' }}>
          {onDismiss && (
            <Button
              isCompact
              variant="plain"
              label={t('common.dismiss')}
              onPress={onDismiss}
            />
          )}
          {action && (
            <Button
              isCompact
              variant="surface"
              label={action.label}
              onPress={action.onPress}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
