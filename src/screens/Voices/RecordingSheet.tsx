import { useState, type ReactElement } from 'react';
import { Button, Sheet, TextField } from '../../../libs/components';
import type { Recording } from '../../../libs/database';
import { useLocale } from '../../../libs/localization';
import {
  MAX_RECORDING_NAME_LENGTH,
  removeRecording,
  saveRecording,
  useAppDispatch,
} from '../../../libs/redux';

export function RecordingSheet({
  recording,
  onClose,
}: {
  recording: Recording;
  onClose(): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocale();
  const [name, setName] = useState(recording.name);
  const trimmedName = name.trim();

  const findError = (): string | undefined => {
    if (trimmedName === '') {
      return t('voices.nameRequired');
    }
    return trimmedName.length > MAX_RECORDING_NAME_LENGTH
      ? t('location.errors.nameTooLong', { max: MAX_RECORDING_NAME_LENGTH })
      : undefined;
  };
  const error = findError();

  const closeIfSaved = async (write: Promise<boolean>): Promise<void> => {
    if (await write) {
      onClose();
    }
  };

  return (
    <Sheet title={t('voices.rename')} onClose={onClose}>
      <TextField
        label={t('voices.name')}
        value={name}
        error={error}
        onChangeText={setName}
      />
      <Button
        label={t('common.save')}
        isDisabled={error !== undefined}
        onPress={() =>
          closeIfSaved(
            dispatch(saveRecording({ ...recording, name: trimmedName })),
          )
        }
      />
      <Button
        variant="destructive"
        icon="delete-outline"
        label={t('voices.remove')}
        onPress={() => closeIfSaved(dispatch(removeRecording(recording)))}
      />
    </Sheet>
  );
}
