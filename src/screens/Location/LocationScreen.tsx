import type { ReactElement } from 'react';
import {
  IconButton,
  ListCard,
  ListRow,
  Screen,
  SectionTitle,
  StackHeader,
  useShowToast,
} from '../../../libs/components';
import { DEVICE_LOCATION_ID, type SavedLocation } from '../../../libs/database';
import { useLocale } from '../../../libs/localization';
import {
  chooseCity,
  enableAutomaticLocation,
  removeLocation,
  restoreLocation,
  useActiveLocation,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';
import type { StackScreenProps } from '../../navigation/routes';
import { CitySearch } from './CitySearch';
import { describeCity } from './describe-city';
import { LocationBanner } from './LocationBanner';

export function LocationScreen({
  navigation,
}: StackScreenProps<'Location'>): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const locale = useLocale();
  const { t, getPlaceName } = locale;
  const active = useActiveLocation();
  const isAutomatic = active.id === DEVICE_LOCATION_ID;
  const isLocating = useAppSelector(state => state.session.isLocating);
  const savedLocations = useAppSelector(state => state.userData.locations)
    .filter(({ id }) => id !== DEVICE_LOCATION_ID)
    .reverse();

  const closeIfSaved = async (write: Promise<boolean>): Promise<void> => {
    // A position can arrive after the user has left this screen.
    if ((await write) && navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const remove = async (location: SavedLocation): Promise<void> => {
    if (await dispatch(removeLocation(location.id))) {
      showToast({
        message: t('location.removed', { name: getPlaceName(location) }),
        onUndo: () => dispatch(restoreLocation(location)),
      });
    }
  };

  const renderSavedLocation = (location: SavedLocation): ReactElement => (
    <ListRow
      key={location.id}
      icon="map-marker-outline"
      title={getPlaceName(location)}
      subtitle={describeCity(location, locale)}
      isSelected={location.id === active.id}
      onPress={() => closeIfSaved(dispatch(chooseCity(location)))}
      action={
        location.id !== active.id && (
          <IconButton
            icon="delete-outline"
            color="textSecondary"
            label={t('common.deleteItem', { name: getPlaceName(location) })}
            onPress={() => remove(location)}
          />
        )
      }
    />
  );

  return (
    <Screen header={<StackHeader title={t('location.title')} />}>
      <CitySearch onChosen={navigation.goBack}>
        <LocationBanner />
        <ListCard>
          <ListRow
            icon="crosshairs-gps"
            title={t('location.useDevice')}
            subtitle={
              isLocating
                ? t('location.locating')
                : locale.joinParts([
                    isAutomatic && getPlaceName(active),
                    t('location.useDeviceHint'),
                  ])
            }
            isSelected={isAutomatic}
            isDisabled={isLocating}
            onPress={() => closeIfSaved(dispatch(enableAutomaticLocation()))}
          />
        </ListCard>
        {savedLocations.length > 0 && (
          <>
            <SectionTitle title={t('location.saved')} />
            <ListCard>{savedLocations.map(renderSavedLocation)}</ListCard>
          </>
        )}
      </CitySearch>
    </Screen>
  );
}
