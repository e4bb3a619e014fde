import type { ReactElement } from 'react';
import { AppText, Banner, useCurrentMinute } from '../../../libs/components';
import type { Position } from '../../../libs/core/geo';
import { calculateSunPosition } from '../../../libs/core/prayer-times';
import {
  calculateKaabaDistanceKm,
  calculateQiblaBearing,
} from '../../../libs/core/qibla';
import { useLocale } from '../../../libs/localization';
import { CalibrationPrompt } from './CalibrationPrompt';
import { Dial } from './Dial';
import { FiguresCard } from './FiguresCard';
import { TurnInstruction } from './TurnInstruction';
import { useCompass } from './use-compass';

export function Compass({ location }: { location: Position }): ReactElement {
  const { t } = useLocale();
  const { state, rotation, readings } = useCompass(location);
  const bearing = calculateQiblaBearing(location);
  const sun = calculateSunPosition(location, useCurrentMinute());
  const sunAzimuth = sun.altitude > 0 ? sun.azimuth : undefined;
  const hasSensor = state !== 'unavailable';
  return (
    <>
      {state === 'unreliable' && <CalibrationPrompt />}
      <Dial
        bearing={bearing}
        sunAzimuth={sunAzimuth}
        rotation={hasSensor ? rotation : undefined}
        isAligned={state === 'aligned'}
      />
      <TurnInstruction state={state} bearing={bearing} readings={readings} />
      {!hasSensor && (
        <Banner icon="compass-off-outline" message={t('qibla.noCompass')} />
      )}
      <FiguresCard
        bearing={bearing}
        distanceKm={calculateKaabaDistanceKm(location)}
        readings={readings}
        hasSensor={hasSensor}
      />
      {hasSensor && (
        <AppText variant="caption" color="textSecondary" align="center">
          {sunAzimuth === undefined
            ? t('qibla.hint')
            : `${t('qibla.hint')} ${t('qibla.sunHint')}`}
        </AppText>
      )}
    </>
  );
}
