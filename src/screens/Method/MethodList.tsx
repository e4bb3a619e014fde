import type { ReactElement } from 'react';
import { ListCard, ListRow } from '../../../libs/components';
import { getTimesForDate } from '../../../libs/core/prayer-schedule';
import { METHOD_IDS, METHODS } from '../../../libs/core/prayer-times';
import { useLocale } from '../../../libs/localization';
import {
  updateSettings,
  useAppDispatch,
  useTimesContext,
} from '../../../libs/redux';
import { useToday } from '../shared/use-schedule';

/** Each method with the Fajr and Maghrib that it gives today. */
export function MethodList(): ReactElement {
  const dispatch = useAppDispatch();
  const { t, formatNumber, formatTime, joinParts } = useLocale();
  const context = useTimesContext();
  const today = useToday();
  return (
    <ListCard role="radiogroup" aria-label={t('method.title')}>
      {METHOD_IDS.map(methodId => {
        const times = getTimesForDate({ ...context, methodId }, today);
        const { fajrAngle, maghribAngle, ishaAngle } = METHODS[methodId];
        const results = (['fajr', 'maghrib'] as const).map(
          prayer =>
            `${t(`times.${prayer}`)} ${formatTime(times[prayer].epochMs, context.timeZone)}`,
        );
        const angles = t('method.angles', {
          fajr: formatNumber(fajrAngle),
          maghrib: formatNumber(maghribAngle),
          isha: formatNumber(ishaAngle),
        });
        return (
          <ListRow
            key={methodId}
            overline={t(`method.names.${methodId}`)}
            title={joinParts(results)}
            subtitle={angles}
            isSelected={methodId === context.methodId}
            onPress={() => dispatch(updateSettings({ methodId }))}
          />
        );
      })}
    </ListCard>
  );
}
