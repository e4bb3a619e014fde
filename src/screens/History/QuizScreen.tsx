import { useState, type ReactElement } from 'react';
import {
  AppText,
  Banner,
  Button,
  ProgressBar,
  Screen,
  StackHeader,
} from '../../../libs/components';
import { loadChapter } from '../../../libs/content';
import { useLocale } from '../../../libs/localization';
import { recordQuizScore, useAppDispatch } from '../../../libs/redux';
import type { StackScreenProps } from '../../navigation/routes';
import { QuizOption } from './QuizOption';
import { QuizScore } from './QuizScore';

export function QuizScreen({
  route,
  navigation,
}: StackScreenProps<'Quiz'>): ReactElement {
  const { chapterId } = route.params;
  const dispatch = useAppDispatch();
  const { t, language } = useLocale();
  const { questions } = loadChapter(chapterId, language);
  const [answers, setAnswers] = useState<number[]>([]);
  const [questionIndex, setQuestionIndex] = useState(0);
  const score = answers.filter(
    (answer, index) => answer === questions[index].correctIndex,
  ).length;
  const header = <StackHeader title={t('quiz.title')} />;

  if (questionIndex === questions.length) {
    const retry = (): void => {
      setAnswers([]);
      setQuestionIndex(0);
    };
    return (
      <Screen header={header} isCentred>
        <QuizScore
          chapterId={chapterId}
          score={score}
          total={questions.length}
        />
        <Button label={t('quiz.backToChapter')} onPress={navigation.goBack} />
        <Button
          variant="secondary"
          icon="restore"
          label={t('common.retry')}
          onPress={retry}
        />
      </Screen>
    );
  }

  const { prompt, options, correctIndex, explanation } =
    questions[questionIndex];
  const answer: number | undefined = answers[questionIndex];
  const isLast = questionIndex === questions.length - 1;
  const isCorrect = answer === correctIndex;
  const advance = (): void => {
    if (isLast) {
      dispatch(recordQuizScore(chapterId, score, questions.length));
    }
    setQuestionIndex(questionIndex + 1);
  };

  return (
    <Screen
      key={questionIndex}
      header={header}
      footer={
        <Button
          label={t(isLast ? 'quiz.seeResult' : 'quiz.nextQuestion')}
          isDisabled={answer === undefined}
          onPress={advance}
        />
      }
    >
      <ProgressBar progress={answers.length / questions.length} />
      <AppText variant="caption" weight="semibold" color="accent">
        {t('quiz.questionOf', {
          value: questionIndex + 1,
          total: questions.length,
        })}
      </AppText>
      <AppText
        role="heading"
        variant="figure"
        scale={0.92}
        style={{ marginBottom: 6 }}
      >
        {prompt}
      </AppText>
      {options.map((option, index) => (
        <QuizOption
          key={option}
          text={option}
          isAnswered={answer !== undefined}
          isChosen={index === answer}
          isCorrect={index === correctIndex}
          onPress={() =>
            answer === undefined && setAnswers([...answers, index])
          }
        />
      ))}
      {answer !== undefined && (
        <Banner
          tone={isCorrect ? 'accent' : 'highlight'}
          icon="lightbulb-on-outline"
          message={explanation}
        />
      )}
    </Screen>
  );
}
