import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import {
  AppText,
  DirectionView,
  IconButton,
  ListCard,
  ListRow,
  Row,
  SegmentedControl,
  Sheet,
  Toggle,
} from '../../../libs/components';
import {
  MAX_TEXT_SCALE,
  MIN_TEXT_SCALE,
  TRANSLATION_MODES,
} from '../../../libs/database';
import { useLocale } from '../../../libs/localization';
import {
  updateSettings,
  useAppDispatch,
  useSetting,
} from '../../../libs/redux';
import { useTheme } from '../../../libs/styles';

const SCALE_STEP = 0.1;

function TextSizeControl(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocale();
  const { colors } = useTheme();
  const textScale = useSetting('textScale');
  const changeScale = (scale: number): void => {
    dispatch(updateSettings({ textScale: Number(scale.toFixed(1)) }));
  };
  return (
    // The slider does not mirror with the app's language, so its buttons do not either.
    <DirectionView direction="ltr" style={{ flex: undefined }}>
      <Row gap={8}>
        <IconButton
          icon="format-font-size-decrease"
          background="surface"
          label={t('reader.smaller')}
          isDisabled={textScale <= MIN_TEXT_SCALE}
          onPress={() => changeScale(textScale - SCALE_STEP)}
        />
        <Slider
          accessibilityLabel={t('reader.textSize')}
          aria-valuenow={textScale}
          value={textScale}
          minimumValue={MIN_TEXT_SCALE}
          maximumValue={MAX_TEXT_SCALE}
          step={SCALE_STEP}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.divider}
          thumbTintColor={colors.accent}
          onSlidingComplete={changeScale}
          style={{ flex: 1, height: 44 }}
        />
        <IconButton
          icon="format-font-size-increase"
          background="surface"
          label={t('reader.larger')}
          isDisabled={textScale >= MAX_TEXT_SCALE}
          onPress={() => changeScale(textScale + SCALE_STEP)}
        />
      </Row>
    </DirectionView>
  );
}

function TranslationControls(): ReactElement {
  const dispatch = useAppDispatch();
  const { t, language } = useLocale();
  const translationMode = useSetting('translationMode');
  const showsTransliteration = useSetting('showsTransliteration');
  return (
    <>
      {language !== 'ar' && (
        <SegmentedControl
          label={t('reader.translation')}
          values={TRANSLATION_MODES}
          selectedValue={translationMode}
          getLabel={mode => t(`reader.modes.${mode}`)}
          onSelect={mode => dispatch(updateSettings({ translationMode: mode }))}
        />
      )}
      <ListCard>
        <ListRow
          title={t('reader.transliteration')}
          action={
            <Toggle
              label={t('reader.transliteration')}
              isOn={showsTransliteration}
              onChange={isOn =>
                dispatch(updateSettings({ showsTransliteration: isOn }))
              }
            />
          }
        />
      </ListCard>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('reader.shareHint')}
      </AppText>
    </>
  );
}

export function DisplaySheet({
  hasTranslation,
  onClose,
}: {
  hasTranslation?: boolean;
  onClose(): void;
}): ReactElement {
  const { t } = useLocale();
  const percent = t('common.percent', {
    value: Math.round(useSetting('textScale') * 100),
  });
  return (
    <Sheet
      isUndimmed
      title={t(hasTranslation ? 'reader.display' : 'reader.textSize')}
      subtitle={percent}
      onClose={onClose}
    >
      <TextSizeControl />
      {hasTranslation && <TranslationControls />}
    </Sheet>
  );
}
