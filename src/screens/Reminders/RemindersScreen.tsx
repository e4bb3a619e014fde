import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import {
  Column,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  Row,
  Screen,
  StackHeader,
  Toggle,
  useBottomPadding,
  useShowToast,
  AppText,
} from '../../../libs/components';
import { listResolvedReminders } from '../../../libs/content';
import type { Reminder, ReminderSubject } from '../../../libs/core/reminders';
import { useLocale } from '../../../libs/localization';
import {
  deleteReminder,
  saveReminder,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';
import { PAGE_MARGIN } from '../../../libs/styles';
import type { StackScreenProps } from '../../navigation/routes';
import { NotifierBanner } from '../Alerts/NotifierBanner';
import { useReminderText } from './use-reminder-text';

function ReminderCard({
  reminder,
  subject,
}: {
  reminder: Reminder;
  subject: ReminderSubject;
}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { t } = useLocale();
  const { rule, next } = useReminderText(reminder, subject);
  const { eventId, textId } = reminder;

  const remove = async (): Promise<void> => {
    if (await dispatch(deleteReminder(reminder.id))) {
      showToast({
        message: t('reminders.deleted'),
        onUndo: () => dispatch(saveReminder(reminder)),
      });
    }
  };
  const edit = (): void =>
    navigation.navigate('ReminderEditor', { eventId, textId });

  return (
    <Column style={{ paddingTop: 12 }}>
      <ListCard>
        <ListRow
          icon={
            subject.kind === 'text'
              ? 'book-open-page-variant-outline'
              : 'calendar-star'
          }
          title={subject.title}
          subtitle={rule}
          action={
            <Toggle
              label={subject.title}
              isOn={reminder.enabled}
              onChange={enabled =>
                dispatch(saveReminder({ ...reminder, enabled }))
              }
            />
          }
          onPress={edit}
        />
        <Row
          gap={0}
          style={{ paddingStart: 16, paddingEnd: 8, paddingVertical: 2 }}
        >
          <AppText variant="caption" color="textSecondary" style={{ flex: 1 }}>
            {reminder.enabled ? next : t('common.off')}
          </AppText>
          <IconButton
            icon="pencil-outline"
            color="textSecondary"
            label={t('calendar.editReminderOf', { title: subject.title })}
            onPress={edit}
          />
          <IconButton
            icon="delete-outline"
            color="textSecondary"
            label={t('common.deleteItem', { name: subject.title })}
            onPress={remove}
          />
        </Row>
      </ListCard>
    </Column>
  );
}

export function RemindersScreen({
  navigation,
}: StackScreenProps<'Reminders'>): ReactElement {
  const { t, language } = useLocale();
  const bottomPadding = useBottomPadding();
  const reminders = listResolvedReminders(
    useAppSelector(state => state.userData.reminders),
    language,
  );
  const openCalendar = {
    label: t('reminders.openCalendar'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Calendar' }),
  };
  return (
    <Screen header={<StackHeader title={t('reminders.title')} />} hasOwnList>
      <FlashList
        data={reminders}
        keyExtractor={({ reminder }) => reminder.id}
        renderItem={({ item }) => <ReminderCard {...item} />}
        ListHeaderComponent={reminders.length > 0 ? NotifierBanner : undefined}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-clock-outline"
            title={t('reminders.empty')}
            action={openCalendar}
          />
        }
        contentContainerStyle={{
          paddingHorizontal: PAGE_MARGIN,
          paddingBottom: bottomPadding,
        }}
      />
    </Screen>
  );
}
