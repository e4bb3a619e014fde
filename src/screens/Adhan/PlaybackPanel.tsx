import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import {
  AppText,
  Button,
  Column,
  ProgressBar,
  Row,
} from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import {
  useKeepAwake,
  useServices,
  type PlaybackStatus,
} from '../../../libs/platform';
import { markAdhanPlayed, useAppDispatch } from '../../../libs/redux';
import type { StackParams } from '../../navigation/routes';
import { useVoices } from '../Voices/use-voices';

/** Plays the adhan once, from mounting to unmounting. */
export function PlaybackPanel({
  prayer,
  date,
  trigger,
}: StackParams['Adhan']): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { audioPlayer, chime } = useServices();
  const { t, formatDuration } = useLocale();
  const { selected } = useVoices();
  // Fixed at mounting, so that a later change of voice or language does not start it again.
  const [request] = useState({
    source: selected?.source ?? chime,
    title: t(`times.${prayer}`),
    trigger,
  });
  const [status, setStatus] = useState<PlaybackStatus>({
    state: 'playing',
    positionSec: 0,
    durationSec: 0,
  });

  useEffect(() => {
    dispatch(markAdhanPlayed({ prayer, date }));
    return audioPlayer.play(request, setStatus);
  }, [audioPlayer, date, dispatch, prayer, request]);

  const { state, positionSec, durationSec } = status;
  useKeepAwake(state === 'playing');
  const hasEnded = state === 'finished' || state === 'interrupted';
  return (
    <>
      {(state === 'failed' || state === 'interrupted') && (
        <AppText
          role="alert"
          color="onGradient"
          align="center"
          maxFontScale={1.3}
        >
          {t(`adhan.${state}`)}
        </AppText>
      )}
      {selected ? (
        <Row>
          <AppText variant="caption" color="onGradient" isTabular>
            {formatDuration(positionSec, { omitsHours: true })}
          </AppText>
          <Column isFlexible>
            <ProgressBar
              isOnGradient
              label={t('adhan.progress')}
              progress={
                state === 'finished' ? 1 : positionSec / (durationSec || 1)
              }
            />
          </Column>
          <AppText variant="caption" color="onGradient" isTabular>
            {formatDuration(durationSec, { omitsHours: true })}
          </AppText>
        </Row>
      ) : (
        <>
          <AppText
            variant="caption"
            color="onGradient"
            align="center"
            maxFontScale={1.3}
          >
            {t('adhan.noRecording')}
          </AppText>
          <Button
            icon="plus"
            label={t('voices.add')}
            onPress={() => navigation.navigate('Voices')}
          />
        </>
      )}
      <Button
        variant="surface"
        icon={hasEnded ? 'check' : 'stop'}
        label={t(hasEnded ? 'common.close' : 'adhan.stop')}
        onPress={navigation.goBack}
      />
    </>
  );
}
