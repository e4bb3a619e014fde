import { Fragment, type ReactElement } from 'react';
import {
  AppText,
  Icon,
  ListCard,
  ListRow,
  ProgressBar,
  Screen,
  SectionTitle,
  StackHeader,
  TintedBox,
} from '../../../libs/components';
import { COURSES, listLessons } from '../../../libs/content';
import { useLocale } from '../../../libs/localization';
import { useAppSelector } from '../../../libs/redux';
import { useTheme } from '../../../libs/styles';
import type { StackScreenProps } from '../../navigation/routes';
import { Illustration } from './illustrations';

export function CoursesScreen({
  navigation,
}: StackScreenProps<'Courses'>): ReactElement {
  const { t, language } = useLocale();
  const { isSingleColumn } = useTheme();
  const completedIds = useAppSelector(
    state => state.userData.lessonProgress,
  ).map(({ lessonId }) => lessonId);
  return (
    <Screen header={<StackHeader title={t('courses.title')} />}>
      {COURSES.map(course => {
        const lessons = listLessons(language).filter(
          lesson => lesson.course === course,
        );
        const completedCount = lessons.filter(({ id }) =>
          completedIds.includes(id),
        ).length;
        return (
          <Fragment key={course}>
            <SectionTitle
              title={t(`courses.names.${course}`)}
              trailing={
                <AppText variant="caption" color="textSecondary">
                  {t('common.countOfTotal', {
                    value: completedCount,
                    total: lessons.length,
                  })}
                </AppText>
              }
            />
            <ProgressBar progress={completedCount / lessons.length} />
            <ListCard>
              {lessons.map(({ id, emblem, title, summary }) => {
                const isCompleted = completedIds.includes(id);
                return (
                  <ListRow
                    key={id}
                    leading={
                      !isSingleColumn && (
                        <TintedBox size={52}>
                          <Illustration id={emblem} size={40} />
                        </TintedBox>
                      )
                    }
                    title={title}
                    subtitle={summary}
                    trailing={
                      isCompleted && <Icon name="check-circle" color="accent" />
                    }
                    trailingLabel={
                      isCompleted ? t('courses.completed') : undefined
                    }
                    onPress={() =>
                      navigation.navigate('Lesson', { lessonId: id })
                    }
                  />
                );
              })}
            </ListCard>
          </Fragment>
        );
      })}
    </Screen>
  );
}
