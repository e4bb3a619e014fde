import type { ReactElement } from 'react';
import { RADIUS, useTheme, type Tone } from '../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

export function Badge({
  label,
  icon,
  tone = 'accent',
}: {
  label: string;
  icon?: IconName;
  tone?: Tone;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      gap={4}
      style={{
        flexShrink: 1,
        paddingHorizontal: 10,
        paddingVertical: 3,
        borderRadius: RADIUS.iconBox,
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      {icon && <Icon name={icon} size={15} color={tone} />}
      <AppText variant="caption" weight="semibold" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}
