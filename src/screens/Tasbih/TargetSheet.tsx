import { useState, type ReactElement } from 'react';
import { Button, Sheet, TextField } from '../../../libs/components';
import {
  MAX_TASBIH_TARGET,
  type TasbihCounter,
} from '../../../libs/core/tasbih';
import { useLocale } from '../../../libs/localization';
import { saveTasbihCounter, useAppDispatch } from '../../../libs/redux';
import { parseWholeNumber } from '../shared/whole-number';

export function TargetSheet({
  counter,
  onClose,
}: {
  counter: TasbihCounter;
  onClose(): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { t, formatDigits } = useLocale();
  const [text, setText] = useState(formatDigits(counter.target));
  const [error, setError] = useState<string>();

  const save = async (): Promise<void> => {
    const target = parseWholeNumber(text, MAX_TASBIH_TARGET);
    if (target === undefined) {
      setError(t('errors.wholeNumber', { max: MAX_TASBIH_TARGET }));
    } else if (await dispatch(saveTasbihCounter({ ...counter, target }))) {
      onClose();
    }
  };

  return (
    <Sheet title={t('tasbih.title')} onClose={onClose}>
      <TextField
        label={t('tasbih.target')}
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
