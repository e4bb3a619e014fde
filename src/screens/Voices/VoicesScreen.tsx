import { useEffect, useState, type ReactElement } from 'react';
import {
  AppText,
  Banner,
  Button,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  Screen,
  StackHeader,
} from '../../../libs/components';
import type { Recording } from '../../../libs/database';
import { useLocale, type TranslationKey } from '../../../libs/localization';
import { useServices } from '../../../libs/platform';
import {
  importRecording,
  updateSettings,
  useAppDispatch,
} from '../../../libs/redux';
import { RecordingSheet } from './RecordingSheet';
import { useVoices, type VoiceChoice } from './use-voices';

export function VoicesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { audioPlayer } = useServices();
  const { t } = useLocale();
  const { choices, selected } = useVoices();
  const [previewed, setPreviewed] = useState<VoiceChoice>();
  const [editedRecording, setEditedRecording] = useState<Recording>();
  const [isImporting, setIsImporting] = useState(false);
  const [errorKey, setErrorKey] = useState<TranslationKey>();

  useEffect(() => {
    if (!previewed) {
      return undefined;
    }
    return audioPlayer.play(
      { source: previewed.source, title: previewed.name, trigger: 'user' },
      ({ state }) => {
        setErrorKey(state === 'failed' ? 'adhan.failed' : undefined);
        if (state !== 'playing') {
          setPreviewed(undefined);
        }
      },
    );
  }, [audioPlayer, previewed]);

  const addRecording = async (): Promise<void> => {
    setPreviewed(undefined);
    setIsImporting(true);
    const result = await dispatch(importRecording());
    setIsImporting(false);
    setErrorKey(
      result === 'tooLarge' || result === 'notAudio'
        ? `voices.${result}`
        : undefined,
    );
  };

  const editRecording = (recording?: Recording): void => {
    setPreviewed(undefined);
    setEditedRecording(recording);
  };

  const renderActions = (choice: VoiceChoice): ReactElement => {
    const isPlaying = previewed?.id === choice.id;
    return (
      <>
        {choice.recording && (
          <IconButton
            icon="pencil-outline"
            color="textSecondary"
            label={t('voices.edit', { name: choice.name })}
            onPress={() => editRecording(choice.recording)}
          />
        )}
        <IconButton
          icon={isPlaying ? 'stop-circle' : 'play-circle-outline'}
          color="accent"
          label={
            isPlaying
              ? t('voices.stopPreview')
              : t('voices.preview', { name: choice.name })
          }
          onPress={() => setPreviewed(isPlaying ? undefined : choice)}
        />
      </>
    );
  };

  return (
    <Screen header={<StackHeader title={t('voices.title')} />}>
      {choices.length === 0 ? (
        <EmptyState
          icon="account-voice"
          title={t('voices.emptyTitle')}
          body={t('voices.emptyBody')}
        />
      ) : (
        <ListCard>
          {choices.map(choice => (
            <ListRow
              key={choice.id}
              title={choice.name}
              subtitle={choice.description}
              isSelected={choice.id === selected?.id}
              action={renderActions(choice)}
              onPress={() =>
                dispatch(updateSettings({ adhanVoiceId: choice.id }))
              }
            />
          ))}
        </ListCard>
      )}
      {errorKey && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t(errorKey)}
        />
      )}
      <Button
        variant={choices.length === 0 ? 'primary' : 'secondary'}
        icon="plus"
        label={t('voices.add')}
        isBusy={isImporting}
        onPress={addRecording}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('voices.importHint')}
      </AppText>
      {editedRecording && (
        <RecordingSheet
          recording={editedRecording}
          onClose={() => setEditedRecording(undefined)}
        />
      )}
    </Screen>
  );
}
