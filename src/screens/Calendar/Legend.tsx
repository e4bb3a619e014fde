import type { ReactElement } from 'react';
import { AppText, Icon, Row } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { EVENT_KIND_NAMES, EVENT_KINDS } from './event-kinds';

export function Legend(): ReactElement {
  const { t } = useLocale();
  return (
    <Row
      gap={2}
      style={{ flexWrap: 'wrap', justifyContent: 'center', columnGap: 12 }}
    >
      {EVENT_KIND_NAMES.map(kind => (
        <Row key={kind} gap={4}>
          <Icon
            name={EVENT_KINDS[kind].icon}
            size={12}
            color={EVENT_KINDS[kind].tone}
          />
          <AppText variant="tiny" color="textSecondary">
            {t(`calendar.kinds.${kind}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}
