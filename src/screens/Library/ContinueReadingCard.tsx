import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  AppText,
  Column,
  GradientCard,
  ProgressBar,
  Row,
  Touchable,
} from '../../../libs/components';
import { findText } from '../../../libs/content';
import { useLocale } from '../../../libs/localization';
import { useAppSelector } from '../../../libs/redux';
import { RADIUS, useTheme } from '../../../libs/styles';

export function ContinueReadingCard(): ReactElement | null {
  const navigation = useNavigation();
  const { t, language } = useLocale();
  const { isSingleColumn } = useTheme();
  const position = useAppSelector(state =>
    state.userData.readingPositions
      .filter(({ contentId }) => findText(contentId, language))
      .pop(),
  );
  const text = position && findText(position.contentId, language);
  if (!text) {
    return null;
  }
  const percent = t('common.percent', {
    value: Math.round(position.progress * 100),
  });
  return (
    <Touchable
      label={[t('library.continueReading'), text.title, percent].join(', ')}
      onPress={() => navigation.navigate('Reader', { textId: text.id })}
    >
      <GradientCard
        gradient="indigo"
        style={{ borderRadius: RADIUS.card, padding: 16, gap: 4 }}
      >
        <AppText variant="caption" color="onGradient">
          {t('library.continueReading')}
        </AppText>
        <Row style={{ justifyContent: 'space-between' }}>
          <AppText variant="figure" scale={0.88} color="onGradient">
            {text.title}
          </AppText>
          {language !== 'ar' && !isSingleColumn && (
            <AppText
              variant="recitation"
              language="ar"
              scale={0.7}
              color="gold"
              align="end"
            >
              {text.arabicTitle}
            </AppText>
          )}
        </Row>
        <Row>
          <Column isFlexible>
            <ProgressBar isOnGradient progress={position.progress} />
          </Column>
          <AppText variant="caption" color="onGradient">
            {percent}
          </AppText>
        </Row>
      </GradientCard>
    </Touchable>
  );
}
