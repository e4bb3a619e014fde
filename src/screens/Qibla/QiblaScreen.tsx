import type { ReactElement } from 'react';
import { EmptyState, Screen, TabHeader } from '../../../libs/components';
import { calculateKaabaDistanceKm } from '../../../libs/core/qibla';
import { useLocale } from '../../../libs/localization';
import { useActiveLocation } from '../../../libs/redux';
import { Compass } from './Compass';

/** Within this distance, the error of the position outweighs the bearing. */
const AT_KAABA_KM = 1;

export function QiblaScreen(): ReactElement {
  const { t, getPlaceName } = useLocale();
  const location = useActiveLocation();
  return (
    <Screen
      header={
        <TabHeader
          title={t('tabs.qibla')}
          subtitle={t('qibla.from', { place: getPlaceName(location) })}
        />
      }
    >
      {calculateKaabaDistanceKm(location) < AT_KAABA_KM ? (
        <EmptyState
          icon="cube"
          tone="highlight"
          title={t('qibla.atKaabaTitle')}
          body={t('qibla.atKaabaBody')}
        />
      ) : (
        <Compass location={location} />
      )}
    </Screen>
  );
}
