import type { ReactElement } from 'react';
import { AppText, GradientCard, ProgressBar } from '../../../libs/components';
import type { MissedWorship } from '../../../libs/core/missed-worship';
import { useLocale } from '../../../libs/localization';

export function MissedSummary({
  entries,
}: {
  entries: MissedWorship[];
}): ReactElement {
  const { t } = useLocale();
  const total = entries.reduce((sum, entry) => sum + entry.missedCount, 0);
  const value = entries.reduce((sum, entry) => sum + entry.madeUpCount, 0);
  return (
    <GradientCard accessible gradient="day" style={{ gap: 8 }}>
      <AppText variant="figure" color="onGradient">
        {value < total
          ? t('missed.remaining', { count: total - value })
          : t('missed.nothing')}
      </AppText>
      <ProgressBar isOnGradient progress={value / total} />
      <AppText variant="caption" color="onGradient">
        {t('missed.madeUp', { value, total })}
      </AppText>
    </GradientCard>
  );
}
