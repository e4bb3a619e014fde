import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  AppText,
  Button,
  Card,
  Column,
  Icon,
  Row,
  type IconName,
} from '../../../libs/components';
import type { LibraryText } from '../../../libs/content';
import { findWeeklyRecitation } from '../../../libs/core/occasions';
import { useLocale } from '../../../libs/localization';
import { useAppSelector } from '../../../libs/redux';

function NoteLine({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: string;
}): ReactElement {
  return (
    <Row accessible gap={10} style={{ alignItems: 'flex-start' }}>
      <Icon name={icon} size={20} color="highlight" />
      <Column isFlexible>
        <AppText variant="caption" weight="bold" color="highlight" scale={0.95}>
          {label}
        </AppText>
        <AppText scale={0.95}>{value}</AppText>
      </Column>
    </Row>
  );
}

export function TextNote({ text }: { text: LibraryText }): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  const hasReminder = useAppSelector(state =>
    state.userData.reminders.some(({ textId }) => textId === text.id),
  );
  return (
    <Card
      background="highlightTint"
      style={{ marginTop: 12, marginBottom: 4, gap: 10 }}
    >
      <NoteLine
        icon="account-voice"
        label={t('reader.recommendedBy')}
        value={text.recommendedBy}
      />
      <NoteLine
        icon="calendar-star"
        label={t('reader.when')}
        value={text.whenRecited}
      />
      <NoteLine
        icon="book-outline"
        label={t('reader.source')}
        value={text.source}
      />
      {findWeeklyRecitation(text.occasions) && (
        <Button
          isCompact
          variant="surface"
          icon={hasReminder ? 'bell-check' : 'bell-plus-outline'}
          label={t(
            hasReminder ? 'calendar.editReminder' : 'reader.remindWeekly',
          )}
          onPress={() =>
            navigation.navigate('ReminderEditor', {
              eventId: null,
              textId: text.id,
            })
          }
        />
      )}
    </Card>
  );
}
