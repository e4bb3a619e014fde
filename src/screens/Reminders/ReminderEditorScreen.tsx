import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import {
  Banner,
  Button,
  Card,
  Chips,
  Field,
  ListCard,
  ListRow,
  Screen,
  StackHeader,
  Toggle,
  useShowToast,
} from '../../../libs/components';
import { findReminderSubject } from '../../../libs/content';
import {
  LEAD_DAY_OPTIONS,
  parseMinuteOfDay,
  type Reminder,
  type ReminderSubject,
} from '../../../libs/core/reminders';
import { useLocale } from '../../../libs/localization';
import { useServices } from '../../../libs/platform';
import {
  saveReminder,
  selectCanNotify,
  useAppDispatch,
  useAppSelector,
  useSetting,
} from '../../../libs/redux';
import type { StackParams, StackScreenProps } from '../../navigation/routes';
import { NotifierBanner } from '../Alerts/NotifierBanner';
import { MissingContentScreen } from '../Errors/MissingContentScreen';
import { describeLeadDays, useReminderText } from './use-reminder-text';

const EVENING_TIME = '20:00';
const MORNING_TIME = '08:00';

function getDefaultSchedule(
  subject: ReminderSubject,
): Pick<Reminder, 'leadDays' | 'time'> {
  if (subject.kind === 'text') {
    return {
      leadDays: 0,
      time: subject.recitation.isNight ? null : MORNING_TIME,
    };
  }
  return subject.listing.event.isNight
    ? { leadDays: 0, time: null }
    : { leadDays: 1, time: EVENING_TIME };
}

function ReminderEditor({
  eventId,
  textId,
  subject,
}: StackParams['ReminderEditor'] & { subject: ReminderSubject }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { clock, TimePicker } = useServices();
  const locale = useLocale();
  const { t } = locale;
  const canNotify = useAppSelector(selectCanNotify);
  const is24Hour = useSetting('hourCycle') === 24;
  const existing = useAppSelector(state =>
    state.userData.reminders.find(
      reminder => reminder.eventId === eventId && reminder.textId === textId,
    ),
  );
  const [draft, setDraft] = useState<Reminder>(
    () =>
      existing ?? {
        id: createUuid(),
        eventId,
        textId,
        enabled: true,
        osIds: [],
        createdAt: clock.getNow(),
        ...getDefaultSchedule(subject),
      },
  );
  const { rule, next } = useReminderText(draft, subject);

  const save = async (): Promise<void> => {
    if (await dispatch(saveReminder({ ...draft, enabled: true }))) {
      showToast({
        message: t(canNotify ? 'reminders.saved' : 'reminders.savedButDenied'),
        isError: !canNotify,
      });
      navigation.goBack();
    }
  };

  return (
    <Screen
      header={<StackHeader title={t('reminders.editorTitle')} />}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <NotifierBanner />
      <ListCard>
        <ListRow icon="bell-outline" title={subject.title} subtitle={rule} />
      </ListCard>
      {subject.kind === 'event' && (
        <Card>
          <Field
            label={t('reminders.leadTime')}
            hint={
              subject.listing.event.isNight
                ? t('reminders.nightNote')
                : undefined
            }
          >
            <Chips
              label={t('reminders.leadTime')}
              values={LEAD_DAY_OPTIONS}
              selectedValue={draft.leadDays}
              getLabel={leadDays => describeLeadDays(leadDays, locale)}
              onSelect={leadDays => setDraft({ ...draft, leadDays })}
            />
          </Field>
        </Card>
      )}
      <ListCard>
        <ListRow
          title={t('reminders.atMaghrib')}
          action={
            <Toggle
              label={t('reminders.atMaghrib')}
              isOn={draft.time === null}
              onChange={isOn =>
                setDraft({ ...draft, time: isOn ? null : EVENING_TIME })
              }
            />
          }
        />
        {draft.time !== null && (
          <ListRow
            title={t('reminders.time')}
            action={
              <TimePicker
                label={t('reminders.time')}
                value={draft.time}
                displayValue={locale.formatMinuteOfDay(
                  parseMinuteOfDay(draft.time),
                )}
                language={locale.language}
                is24Hour={is24Hour}
                onChange={time => setDraft({ ...draft, time })}
              />
            }
          />
        )}
      </ListCard>
      <Banner
        tone="accent"
        icon="calendar-sync-outline"
        message={`${next}\n${t(subject.kind === 'event' ? 'reminders.repeatsYearly' : 'reminders.repeatsWeekly')}`}
      />
    </Screen>
  );
}

export function ReminderEditorScreen({
  route: { params },
}: StackScreenProps<'ReminderEditor'>): ReactElement {
  const subject = findReminderSubject(params, useLocale().language);
  return subject ? (
    <ReminderEditor {...params} subject={subject} />
  ) : (
    <MissingContentScreen />
  );
}
