import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, IconButton } from '../../../libs/components';
import { getEventStrings } from '../../../libs/content';
import type { EventListing } from '../../../libs/core/calendar';
import { useLocale } from '../../../libs/localization';
import { useAppSelector } from '../../../libs/redux';

export function RemindButton({
  listing,
  isIconOnly,
}: {
  listing: EventListing;
  isIconOnly?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const { t, language } = useLocale();
  const hasReminder = useAppSelector(state =>
    state.userData.reminders.some(({ eventId }) => eventId === listing.id),
  );
  const { title } = getEventStrings(listing.event.id, language);
  const icon = hasReminder ? 'bell-check' : 'bell-plus-outline';
  const fullLabel = t(
    hasReminder ? 'calendar.editReminderOf' : 'calendar.remindMeOf',
    { title },
  );
  const openEditor = (): void =>
    navigation.navigate('ReminderEditor', {
      eventId: listing.id,
      textId: null,
    });
  return isIconOnly ? (
    <IconButton
      icon={icon}
      color={hasReminder ? 'accent' : 'textSecondary'}
      label={fullLabel}
      onPress={openEditor}
    />
  ) : (
    <Button
      isCompact
      variant="secondary"
      icon={icon}
      label={t(hasReminder ? 'calendar.editReminder' : 'calendar.remindMe')}
      accessibilityLabel={fullLabel}
      onPress={openEditor}
    />
  );
}
