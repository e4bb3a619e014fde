import { useNavigation } from '@react-navigation/native';
import {
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import {
  Button,
  EmptyState,
  ListCard,
  ListRow,
  SearchField,
  SectionTitle,
} from '../../../libs/components';
import {
  listSuggestedCities,
  searchCities,
  type City,
} from '../../../libs/core/cities';
import { MAX_QUERY_LENGTH } from '../../../libs/core/text-search';
import { useLocale } from '../../../libs/localization';
import { useServices } from '../../../libs/platform';
import { chooseCity, useAppDispatch } from '../../../libs/redux';
import { describeCity } from './describe-city';

interface CitySearchProps {
  onChosen?(): void;
  /** Shown above the suggestions while nothing is typed. */
  children: ReactNode;
}

export function CitySearch({
  onChosen,
  children,
}: CitySearchProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const locale = useLocale();
  const { t } = locale;
  const deviceZone = useServices().device.getTimeZone();
  const [query, setQuery] = useState('');
  const searchedQuery = useDeferredValue(query.trim());
  const cities = useMemo(
    () =>
      searchedQuery
        ? searchCities(searchedQuery)
        : listSuggestedCities(deviceZone),
    [deviceZone, searchedQuery],
  );

  const choose = async (city: City): Promise<void> => {
    Keyboard.dismiss();
    if (await dispatch(chooseCity(city))) {
      onChosen?.();
    }
  };

  return (
    <>
      <SearchField
        label={t('location.searchLabel')}
        value={query}
        onChange={setQuery}
      />
      {!searchedQuery && (
        <>
          {children}
          <SectionTitle title={t('location.suggested')} />
        </>
      )}
      {cities.length === 0 ? (
        <EmptyState
          icon="map-search-outline"
          title={t('location.noResultsTitle')}
          body={t(
            searchedQuery.length > MAX_QUERY_LENGTH
              ? 'common.queryTooLong'
              : 'location.noResultsBody',
          )}
        />
      ) : (
        <ListCard>
          {cities.map(city => (
            <ListRow
              key={city.id}
              title={locale.getPlaceName(city)}
              subtitle={describeCity(city, locale)}
              onPress={() => choose(city)}
            />
          ))}
        </ListCard>
      )}
      <Button
        variant="secondary"
        icon="map-marker-plus-outline"
        label={t('location.enterCoordinates')}
        onPress={() => navigation.navigate('Coordinates')}
      />
    </>
  );
}
