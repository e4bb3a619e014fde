import { useState, type ReactElement } from 'react';
import {
  Button,
  Chips,
  Field,
  SegmentedControl,
  Sheet,
  TextField,
} from '../../../libs/components';
import {
  countMissedDays,
  DURATION_UNITS,
  MAX_DURATION,
  WORSHIP_KINDS,
  type DurationUnit,
  type WorshipKind,
} from '../../../libs/core/missed-worship';
import { PRAYERS } from '../../../libs/core/prayer-times';
import { useLocale } from '../../../libs/localization';
import { parseWholeNumber } from '../shared/whole-number';
import { getWorshipName } from './WorshipCard';

const SCOPES = ['allPrayers', ...WORSHIP_KINDS] as const;

interface BulkEntrySheetProps {
  canSubtract: boolean;
  onSubmit(kinds: readonly WorshipKind[], missedDelta: number): void;
  onClose(): void;
}

export function BulkEntrySheet({
  canSubtract,
  onSubmit,
  onClose,
}: BulkEntrySheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('allPrayers');
  const [unit, setUnit] = useState<DurationUnit>('days');
  const [amountText, setAmountText] = useState(locale.formatDigits(1));
  const [error, setError] = useState<string>();

  const submit = (sign: 1 | -1): void => {
    const amount = parseWholeNumber(amountText, MAX_DURATION[unit]);
    const kinds = scope === 'allPrayers' ? PRAYERS : [scope];
    if (amount === undefined) {
      setError(t('errors.wholeNumber', { max: MAX_DURATION[unit] }));
    } else {
      onSubmit(kinds, sign * countMissedDays(kinds[0], amount, unit));
    }
  };

  return (
    <Sheet title={t('missed.add')} onClose={onClose}>
      <Field label={t('missed.what')}>
        <Chips
          label={t('missed.what')}
          values={SCOPES}
          selectedValue={scope}
          getLabel={value =>
            value === 'allPrayers'
              ? t('missed.allPrayers')
              : getWorshipName(value, locale)
          }
          onSelect={setScope}
        />
      </Field>
      <TextField
        label={t('missed.amount')}
        hint={t(scope === 'fast' ? 'missed.fastHint' : 'missed.prayerHint')}
        inputMode="numeric"
        selectTextOnFocus
        value={amountText}
        error={error}
        onChangeText={setAmountText}
      />
      <SegmentedControl
        label={t('missed.amount')}
        values={DURATION_UNITS}
        selectedValue={unit}
        getLabel={value => t(`missed.units.${value}`)}
        onSelect={setUnit}
      />
      <Button icon="plus" label={t('missed.add')} onPress={() => submit(1)} />
      {canSubtract && (
        <Button
          variant="surface"
          icon="minus"
          label={t('missed.subtract')}
          onPress={() => submit(-1)}
        />
      )}
    </Sheet>
  );
}
