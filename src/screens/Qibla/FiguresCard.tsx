import { useSyncExternalStore, type ReactElement } from 'react';
import { AppText, Card, Divider, Row } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { useSetting } from '../../../libs/redux';
import { Figures } from '../shared/Figures';
import type { ReadingStore } from './use-compass';

const KM_PER_MILE = 1.609344;

interface FiguresCardProps {
  bearing: number;
  distanceKm: number;
  readings: ReadingStore;
  hasSensor: boolean;
}

function HeadingFigures({
  bearing,
  readings,
}: Pick<FiguresCardProps, 'bearing' | 'readings'>): ReactElement {
  const { t, formatDigits } = useLocale();
  const reading = useSyncExternalStore(readings.subscribe, readings.getReading);
  const formatDegrees = (degrees?: number): string =>
    degrees === undefined ? '–' : `${formatDigits(Math.abs(degrees))}°`;
  return (
    <Figures
      figures={[
        {
          label: t('tabs.qibla'),
          value: formatDegrees(Math.round(bearing) % 360),
        },
        { label: t('qibla.heading'), value: formatDegrees(reading?.heading) },
        {
          label: t('qibla.difference'),
          value: formatDegrees(reading?.turnDegrees),
        },
      ]}
    />
  );
}

export function FiguresCard({
  bearing,
  distanceKm,
  readings,
  hasSensor,
}: FiguresCardProps): ReactElement {
  const { t, formatNumber } = useLocale();
  const units = useSetting('units');
  const distance = Math.round(
    units === 'km' ? distanceKm : distanceKm / KM_PER_MILE,
  );
  return (
    <Card>
      {hasSensor && (
        <>
          <HeadingFigures bearing={bearing} readings={readings} />
          <Divider />
        </>
      )}
      <Row
        accessible
        gap={4}
        style={{ justifyContent: 'space-between', flexWrap: 'wrap' }}
      >
        <AppText variant="caption" color="textSecondary">
          {t('qibla.distance')}
        </AppText>
        <AppText variant="label" weight="bold">
          {t(`qibla.${units}`, { value: formatNumber(distance) })}
        </AppText>
      </Row>
    </Card>
  );
}
