import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { ListCard } from '../../../libs/components';
import { loadEventListings } from '../../../libs/content';
import { listNextOccurrences } from '../../../libs/core/calendar';
import { useSetting } from '../../../libs/redux';
import { EventRow } from '../Calendar/EventRow';

export function NextEventCard({ today }: { today: string }): ReactElement {
  const navigation = useNavigation();
  const hijriOffset = useSetting('hijriOffset');
  const occurrences = useMemo(
    () => listNextOccurrences(loadEventListings(), today, hijriOffset),
    [today, hijriOffset],
  );
  return (
    <ListCard>
      {occurrences.map(occurrence => (
        <EventRow
          key={occurrence.listing.id}
          occurrence={occurrence}
          today={today}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Calendar',
              params: { date: occurrence.date },
            })
          }
        />
      ))}
    </ListCard>
  );
}
