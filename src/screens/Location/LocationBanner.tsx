import type { ReactElement } from 'react';
import { Banner } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';

import {
  enableAutomaticLocation,
  retryAfterLocationSettings,
  sessionChanged,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';

/** Says why the phone's position is not in use. Renders nothing unless the latest attempt failed. */
export function LocationBanner(): ReactElement | null {
  const dispatch = useAppDispatch();

  const { t } = useLocale();
  const failure = useAppSelector(state => state.session.locationFailure);
  if (!failure) {
    return null;
  }
  const action =
    failure === 'blocked' || failure === 'servicesOff'
      ? {
          label: t('common.openSettings'),
          onPress: () => dispatch(retryAfterLocationSettings(failure)),
        }
      : {
          label: t('common.retry'),
          onPress: () => dispatch(enableAutomaticLocation()),
        };
  return (
    <Banner
      icon="map-marker-off-outline"
      message={t(`location.failures.${failure}`)}
      action={action}
      onDismiss={() => dispatch(sessionChanged({ locationFailure: undefined }))}
    />
  );
}
