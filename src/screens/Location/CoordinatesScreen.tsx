import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import {
  Button,
  ConfirmSheet,
  ListCard,
  ListRow,
  Screen,
  StackHeader,
  TextField,
} from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { chooseCity, useAppDispatch } from '../../../libs/redux';
import type { StackScreenProps } from '../../navigation/routes';
import {
  MAX_PLACE_NAME_LENGTH,
  parseCoordinatesForm,
  suggestTimeZones,
  type CoordinatesErrors,
  type CoordinatesForm,
} from './coordinates-form';

/** iOS's numeric keypads have no minus sign. */
const SIGNED_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function CoordinatesScreen({
  navigation,
}: StackScreenProps<'Coordinates'>): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocale();
  const [form, setForm] = useState<CoordinatesForm>({
    name: '',
    latitude: '',
    longitude: '',
    timeZone: '',
  });
  const [errors, setErrors] = useState<CoordinatesErrors>({});
  const [stage, setStage] = useState<
    'editing' | 'confirmingDiscard' | 'discarded' | 'saved'
  >('editing');
  const hasUnsavedText =
    stage !== 'saved' &&
    stage !== 'discarded' &&
    Object.values(form).some(Boolean);

  usePreventRemove(hasUnsavedText, () => setStage('confirmingDiscard'));
  useEffect(() => {
    if (stage === 'saved') {
      navigation.popToTop();
    } else if (stage === 'discarded') {
      navigation.goBack();
    }
  }, [navigation, stage]);

  const changeField = (field: keyof CoordinatesForm, value: string): void => {
    setForm({ ...form, [field]: value });
    setErrors({ ...errors, [field]: undefined });
  };

  const save = async (): Promise<void> => {
    const result = parseCoordinatesForm(form);
    setErrors(result.errors);
    if (result.city && (await dispatch(chooseCity(result.city)))) {
      setStage('saved');
    }
  };

  const getFieldProps = (
    field: keyof CoordinatesForm,
  ): TextInputProps & { label: string; error?: string } => {
    const error = errors[field];
    return {
      label: t(`location.${field}`),
      value: form[field],
      error:
        error && t(`location.errors.${error}`, { max: MAX_PLACE_NAME_LENGTH }),
      onChangeText: value => changeField(field, value),
    };
  };
  const zoneSuggestions = suggestTimeZones(form.timeZone);

  return (
    <Screen
      header={<StackHeader title={t('location.enterCoordinates')} />}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <TextField
        {...getFieldProps('latitude')}
        hint={t('location.latitudeHint')}
        keyboardType={SIGNED_KEYBOARD}
      />
      <TextField
        {...getFieldProps('longitude')}
        hint={t('location.longitudeHint')}
        keyboardType={SIGNED_KEYBOARD}
      />
      <TextField
        {...getFieldProps('timeZone')}
        hint={t('location.timeZoneHint')}
        autoCapitalize="none"
      />
      {zoneSuggestions.length > 0 && (
        <ListCard>
          {zoneSuggestions.map(zone => (
            <ListRow
              key={zone}
              title={zone}
              titleLanguage="en"
              onPress={() => changeField('timeZone', zone)}
            />
          ))}
        </ListCard>
      )}
      <TextField {...getFieldProps('name')} />
      {stage === 'confirmingDiscard' && (
        <ConfirmSheet
          title={t('location.discardTitle')}
          body={t('location.discardBody')}
          confirmLabel={t('location.discard')}
          onConfirm={() => setStage('discarded')}
          onClose={() => setStage('editing')}
        />
      )}
    </Screen>
  );
}
