import type { ReactElement } from 'react';
import { Screen, StackHeader } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { CitySearch } from '../Location/CitySearch';
import { LocationBanner } from '../Location/LocationBanner';

export function CityStep({ onBack }: { onBack(): void }): ReactElement {
  const { t } = useLocale();
  return (
    <Screen
      header={<StackHeader title={t('firstRun.chooseCity')} onBack={onBack} />}
    >
      <CitySearch>
        <LocationBanner />
      </CitySearch>
    </Screen>
  );
}
