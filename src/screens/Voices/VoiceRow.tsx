import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { useVoices } from './use-voices';

/** Names the selected voice and leads to the picker. */
export function VoiceRow(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { selected } = useVoices();
  return (
    <ListRow
      icon="account-voice"
      title={t('voices.title')}
      subtitle={selected?.name ?? t('voices.chimeOnly')}
      onPress={() => navigation.navigate('Voices')}
    />
  );
}
