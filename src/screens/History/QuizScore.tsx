import type { ReactElement } from 'react';
import { AppText, Badge, Column } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { selectQuizResult, useAppSelector } from '../../../libs/redux';
import { ProgressRing } from '../shared/ProgressRing';
import { formatBestScore } from './format-history';

export function QuizScore({
  chapterId,
  score,
  total,
}: {
  chapterId: string;
  score: number;
  total: number;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const result = useAppSelector(state => selectQuizResult(state, chapterId));
  return (
    <Column gap={16} style={{ alignItems: 'center', paddingBottom: 24 }}>
      <AppText role="heading" variant="heading">
        {t('quiz.score')}
      </AppText>
      <ProgressRing size={190} progress={score / total}>
        <AppText variant="display">
          {locale.formatDigits(`${score}/${total}`)}
        </AppText>
      </ProgressRing>
      {result && (
        <Badge
          tone="highlight"
          icon="star-four-points"
          label={formatBestScore(result, locale)}
        />
      )}
      <AppText color="textSecondary" align="center">
        {t(score === total ? 'quiz.perfect' : 'quiz.imperfect')}
      </AppText>
    </Column>
  );
}
