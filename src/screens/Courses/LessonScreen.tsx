import type { ReactElement } from 'react';
import {
  AppText,
  Banner,
  Button,
  Card,
  Screen,
  StackHeader,
} from '../../../libs/components';
import { listLessons, loadLesson } from '../../../libs/content';
import { useLocale } from '../../../libs/localization';
import {
  setLessonCompleted,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';
import type { StackScreenProps } from '../../navigation/routes';
import { SourcesNote } from '../shared/SourcesNote';
import { Illustration } from './illustrations';
import { StepCard } from './StepCard';

export function LessonScreen({
  route,
  navigation,
}: StackScreenProps<'Lesson'>): ReactElement {
  const { lessonId } = route.params;
  const dispatch = useAppDispatch();
  const { t, language } = useLocale();
  const lesson = loadLesson(lessonId, language);
  const lessons = listLessons(language);
  const nextLesson =
    lessons[lessons.findIndex(({ id }) => id === lessonId) + 1];
  const isCompleted = useAppSelector(state =>
    state.userData.lessonProgress.some(
      progress => progress.lessonId === lessonId,
    ),
  );
  return (
    <Screen
      header={<StackHeader title={t(`courses.names.${lesson.course}`)} />}
    >
      <Card
        background="accentTint"
        style={{ alignItems: 'center', gap: 4, padding: 20 }}
      >
        <Illustration id={lesson.emblem} size={104} />
        <AppText
          variant="caption"
          weight="semibold"
          color="accent"
          align="center"
        >
          {t('courses.lessonOf', {
            value: lesson.order,
            total: lessons.filter(({ course }) => course === lesson.course)
              .length,
          })}
        </AppText>
        <AppText role="heading" variant="title" scale={0.9} align="center">
          {lesson.title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {lesson.summary}
        </AppText>
      </Card>
      {lesson.steps.map((step, index) => (
        <StepCard key={step.id} step={step} number={index + 1} />
      ))}
      {lesson.course !== 'roots' && <Banner message={t('courses.marjaNote')} />}
      <SourcesNote sources={lesson.sources} />
      <Button
        variant={isCompleted ? 'secondary' : 'primary'}
        icon={isCompleted ? 'check-circle' : 'check'}
        label={t(isCompleted ? 'courses.undoComplete' : 'courses.markComplete')}
        onPress={() => dispatch(setLessonCompleted(lessonId, !isCompleted))}
      />
      {nextLesson && (
        <Button
          variant={isCompleted ? 'primary' : 'surface'}
          label={t('courses.nextLesson')}
          onPress={() =>
            navigation.replace('Lesson', { lessonId: nextLesson.id })
          }
        />
      )}
    </Screen>
  );
}
