import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { useServices } from '../../../libs/platform';
import {
  dismissMethodPrompt,
  enableAutomaticLocation,
  selectActiveLocation,
  selectIsMethodPromptDue,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';
import { MethodList } from '../Method/MethodList';
import { LanguageGrid } from '../Settings/LanguageGrid';
import { AlertsStep } from './AlertsStep';
import { CityStep } from './CityStep';
import { StepLayout } from './StepLayout';

type Page = 'language' | 'location' | 'city' | 'finish';

const PREVIOUS_PAGES: Record<Page, Page | undefined> = {
  language: undefined,
  location: 'language',
  city: 'location',
  finish: 'location',
};

export function FirstRunScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { t } = useLocale();
  const location = useAppSelector(selectActiveLocation);
  const isLocating = useAppSelector(state => state.session.isLocating);
  const isMethodPromptDue = useAppSelector(selectIsMethodPromptDue);
  const [page, setPage] = useState<Page>('language');

  // A location can come from the GPS, the city list or the coordinates form. Any of them moves on.
  const [seenLocation, setSeenLocation] = useState(location);
  if (location !== seenLocation) {
    setSeenLocation(location);
    setPage('finish');
  }

  const previousPage = PREVIOUS_PAGES[page];
  const goBack = useCallback(
    () => setPage(previousPage ?? 'language'),
    [previousPage],
  );
  useFocusEffect(
    useCallback(
      () => previousPage && device.interceptBackButton(goBack),
      [device, goBack, previousPage],
    ),
  );

  const locate = async (): Promise<void> => {
    if (!(await dispatch(enableAutomaticLocation()))) {
      setPage(current => (current === 'location' ? 'city' : current));
    }
  };

  switch (page) {
    case 'language':
      return (
        <StepLayout
          stepIndex={0}
          title={t('firstRun.languageTitle')}
          footer={
            <Button
              label={t('common.continue')}
              onPress={() => setPage('location')}
            />
          }
        >
          <LanguageGrid />
        </StepLayout>
      );
    case 'location':
      return (
        <StepLayout
          stepIndex={1}
          icon="map-marker-radius-outline"
          title={t('firstRun.locationTitle')}
          body={t('firstRun.locationBody')}
          onBack={goBack}
          footer={
            <>
              <Button
                icon="crosshairs-gps"
                label={t(
                  isLocating ? 'location.locating' : 'location.useDevice',
                )}
                isBusy={isLocating}
                onPress={locate}
              />
              <Button
                variant="secondary"
                icon="magnify"
                label={t('firstRun.chooseCity')}
                onPress={() => setPage('city')}
              />
            </>
          }
        />
      );
    case 'city':
      return <CityStep onBack={goBack} />;
    case 'finish':
      return isMethodPromptDue ? (
        <StepLayout
          stepIndex={1}
          icon="sun-clock-outline"
          title={t('method.promptTitle')}
          body={t('method.promptBody')}
          onBack={goBack}
          footer={
            <Button
              label={t('common.continue')}
              onPress={() => dispatch(dismissMethodPrompt())}
            />
          }
        >
          <MethodList />
        </StepLayout>
      ) : (
        <AlertsStep onBack={goBack} />
      );
  }
}
