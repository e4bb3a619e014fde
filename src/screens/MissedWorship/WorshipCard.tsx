import type { ReactElement } from 'react';
import {
  AppText,
  Card,
  Column,
  IconBox,
  IconButton,
  ProgressBar,
  Row,
} from '../../../libs/components';
import {
  getRemainingCount,
  type MissedWorship,
  type WorshipKind,
} from '../../../libs/core/missed-worship';
import { useLocale, type Locale } from '../../../libs/localization';
import { useTheme } from '../../../libs/styles';
import { TIME_ICONS } from '../shared/time-icons';

export function getWorshipName(kind: WorshipKind, { t }: Locale): string {
  return t(kind === 'fast' ? 'missed.fasts' : `times.${kind}`);
}

export function WorshipCard({
  entry,
  onMakeUp,
}: {
  entry: MissedWorship;
  onMakeUp(): void;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { isSingleColumn } = useTheme();
  const { kind, missedCount, madeUpCount } = entry;
  const name = getWorshipName(kind, locale);
  const remainingCount = getRemainingCount(entry);
  return (
    <Card style={{ paddingVertical: 12, gap: 10 }}>
      <Row>
        {!isSingleColumn && (
          <IconBox name={TIME_ICONS[kind === 'fast' ? 'imsak' : kind]} />
        )}
        <Column isFlexible accessible>
          <AppText variant="label">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {remainingCount > 0
              ? t('missed.remaining', { count: remainingCount })
              : t('missed.nothing')}
          </AppText>
        </Column>
        <IconButton
          icon="check"
          color="onAccent"
          background="accent"
          label={t('missed.record', { name })}
          isDisabled={remainingCount === 0}
          onPress={onMakeUp}
        />
      </Row>
      <ProgressBar
        label={t('missed.madeUp', { value: madeUpCount, total: missedCount })}
        progress={madeUpCount / missedCount}
      />
    </Card>
  );
}
