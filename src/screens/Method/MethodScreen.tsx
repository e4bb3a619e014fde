import type { ReactElement } from 'react';
import {
  AppText,
  Button,
  Column,
  ListCard,
  Row,
  Screen,
  SectionTitle,
  StackHeader,
  Stepper,
} from '../../../libs/components';
import {
  CORRECTABLE_TIMES,
  MAX_CORRECTION_MINUTES,
} from '../../../libs/core/prayer-times';
import { useLocale } from '../../../libs/localization';
import {
  updateSettings,
  useActiveLocation,
  useAppDispatch,
  useSetting,
} from '../../../libs/redux';
import { usePrayerTimes, useToday } from '../shared/use-schedule';
import { MethodList } from './MethodList';

export function MethodScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { t, formatSignedNumber, formatTime } = useLocale();
  const { timeZone } = useActiveLocation();
  const corrections = useSetting('corrections');
  const times = usePrayerTimes(useToday());
  return (
    <Screen header={<StackHeader title={t('method.title')} />}>
      <MethodList />
      <SectionTitle title={t('method.corrections')} />
      <AppText variant="caption" color="textSecondary">
        {t('method.correctionsHint')}
      </AppText>
      <ListCard>
        {CORRECTABLE_TIMES.map(name => (
          <Row
            key={name}
            style={{
              paddingHorizontal: 16,
              paddingVertical: 8,
              flexWrap: 'wrap',
              justifyContent: 'space-between',
            }}
          >
            <Column accessible>
              <AppText variant="label">{t(`times.${name}`)}</AppText>
              <AppText variant="caption" color="textSecondary" isTabular>
                {formatTime(times[name].epochMs, timeZone)}
              </AppText>
            </Column>
            <Stepper
              label={t(`times.${name}`)}
              value={corrections[name] ?? 0}
              limit={MAX_CORRECTION_MINUTES}
              displayValue={formatSignedNumber(corrections[name] ?? 0)}
              onChange={minutes =>
                dispatch(
                  updateSettings(current => ({
                    corrections: { ...current.corrections, [name]: minutes },
                  })),
                )
              }
            />
          </Row>
        ))}
      </ListCard>
      {Object.values(corrections).some(Boolean) && (
        <Button
          variant="secondary"
          icon="restore"
          label={t('common.reset')}
          onPress={() => dispatch(updateSettings({ corrections: {} }))}
        />
      )}
    </Screen>
  );
}
