import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Icon, Touchable } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { RADIUS, useTheme } from '../../../libs/styles';

interface QuizOptionProps {
  text: string;
  isAnswered: boolean;
  isChosen: boolean;
  isCorrect: boolean;
  onPress(): void;
}

export function QuizOption({
  text,
  isAnswered,
  isChosen,
  isCorrect,
  onPress,
}: QuizOptionProps): ReactElement {
  const { t } = useLocale();
  const { colors } = useTheme();
  const correctVerdict = {
    tone: 'accent',
    icon: 'check-circle',
    label: t(isChosen ? 'quiz.correct' : 'quiz.correctAnswer'),
  } as const;
  const wrongVerdict = isChosen
    ? ({ tone: 'error', icon: 'close-circle', label: t('quiz.wrong') } as const)
    : undefined;
  const verdict = isAnswered && isCorrect ? correctVerdict : wrongVerdict;
  return (
    <Touchable
      role="radio"
      label={verdict ? `${text}, ${verdict.label}` : text}
      aria-checked={isChosen}
      onPress={onPress}
      style={[
        styles.option,
        verdict
          ? {
              borderColor: colors[verdict.tone],
              backgroundColor: colors[`${verdict.tone}Tint`],
            }
          : { borderColor: colors.divider, backgroundColor: colors.surface },
      ]}
    >
      <Icon
        name={verdict?.icon ?? 'circle-outline'}
        color={verdict?.tone ?? 'textSecondary'}
      />
      <Column isFlexible>
        <AppText scale={1.05}>{text}</AppText>
        {verdict && (
          <AppText variant="caption" weight="bold" color={verdict.tone}>
            {verdict.label}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
  },
});
