import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  ConfirmSheet,
  Field,
  ListCard,
  ListRow,
  Screen,
  SectionTitle,
  Sheet,
  StackHeader,
  Stepper,
} from '../../../libs/components';
import { HIJRI_OFFSETS } from '../../../libs/core/calendar';
import { convertToHijri } from '../../../libs/core/hijri';
import { LANGUAGE_NAMES, useLocale } from '../../../libs/localization';
import {
  deleteAllData,
  selectCanNotify,
  selectPrayerAlerts,
  updateSettings,
  useActiveLocation,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';
import type { StackScreenProps } from '../../navigation/routes';
import { useToday } from '../shared/use-schedule';
import { VoiceRow } from '../Voices/VoiceRow';
import { AppearanceCard } from './AppearanceCard';
import { LanguageGrid } from './LanguageGrid';

export function SettingsScreen({
  navigation,
}: StackScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const { t, formatHijriDate, formatSignedNumber, getPlaceName, joinParts } =
    useLocale();
  const {
    language,
    locationMode,
    methodId,
    corrections,
    hijriOffset,
    mutedDate,
  } = useAppSelector(state => state.userData.settings);
  const location = useActiveLocation();
  const today = useToday();
  const canNotify = useAppSelector(selectCanNotify);
  const alertedPrayers = useAppSelector(selectPrayerAlerts)
    .filter(alert => canNotify && alert.enabled)
    .map(({ prayer }) => t(`times.${prayer}`));
  const [openSheet, setOpenSheet] = useState<'language' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ListCard>
        <ListRow
          icon="translate"
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="map-marker-outline"
          title={t('location.title')}
          subtitle={joinParts([
            getPlaceName(location),
            locationMode === 'auto' && t('location.automatic'),
          ])}
          onPress={() => navigation.navigate('Location')}
        />
      </ListCard>

      <SectionTitle title={t('settings.prayerTimes')} />
      <ListCard>
        <ListRow
          icon="bell-outline"
          title={t('alerts.title')}
          subtitle={
            mutedDate === today
              ? t('alerts.muted')
              : joinParts(alertedPrayers) || t('common.off')
          }
          onPress={() => navigation.navigate('Alerts')}
        />
        <VoiceRow />
        <ListRow
          icon="sun-clock-outline"
          title={t('method.title')}
          subtitle={joinParts([
            t(`method.names.${methodId}`),
            Object.values(corrections).some(Boolean) && t('method.corrections'),
          ])}
          onPress={() => navigation.navigate('Method')}
        />
      </ListCard>
      <Card>
        <Field
          label={t('settings.hijriOffset')}
          hint={t('settings.hijriPreview', {
            date: formatHijriDate(convertToHijri(today, hijriOffset)),
          })}
        >
          <Stepper
            label={t('settings.hijriOffset')}
            value={hijriOffset}
            limit={Math.max(...HIJRI_OFFSETS)}
            displayValue={formatSignedNumber(hijriOffset)}
            onChange={offset =>
              dispatch(updateSettings({ hijriOffset: offset }))
            }
          />
        </Field>
      </Card>

      <SectionTitle title={t('settings.appearance')} />
      <AppearanceCard />

      <SectionTitle title={t('settings.data')} />
      <Button
        variant="destructive"
        icon="delete-outline"
        label={t('settings.deleteAll')}
        onPress={() => setOpenSheet('delete')}
      />

      {openSheet === 'language' && (
        <Sheet title={t('settings.language')} onClose={closeSheet}>
          <LanguageGrid onChosen={closeSheet} />
        </Sheet>
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('settings.deleteTitle')}
          body={t('settings.deleteBody')}
          confirmLabel={t('settings.deleteConfirm')}
          onConfirm={() => dispatch(deleteAllData())}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
