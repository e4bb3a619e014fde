import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  ListCard,
  ListRow,
  Screen,
  SectionTitle,
  TabHeader,
} from '../../../libs/components';
import {
  listChapters,
  listLessons,
  listResolvedReminders,
} from '../../../libs/content';
import { useLocale } from '../../../libs/localization';
import {
  selectRemainingWorshipCount,
  useActiveLocation,
  useAppSelector,
} from '../../../libs/redux';
import { useTheme } from '../../../libs/styles';
import { ProgressTile } from './ProgressTile';

export function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  const { t, language, getPlaceName } = useLocale();
  const { isSingleColumn } = useTheme();
  const location = useActiveLocation();
  const lessonProgress = useAppSelector(state => state.userData.lessonProgress);
  const quizResults = useAppSelector(state => state.userData.quizResults);
  const reminders = useAppSelector(state => state.userData.reminders);
  const remainingCount = useAppSelector(selectRemainingWorshipCount);
  const activeReminderCount = listResolvedReminders(reminders, language).filter(
    ({ reminder }) => reminder.enabled,
  ).length;
  const lessons = listLessons(language);
  const chapters = listChapters(language);

  return (
    <Screen header={<TabHeader title={t('tabs.more')} />}>
      <View
        style={{ flexDirection: isSingleColumn ? 'column' : 'row', gap: 12 }}
      >
        <ProgressTile
          section="courses"
          icon="school-outline"
          gradient="day"
          value={
            lessons.filter(({ id }) =>
              lessonProgress.some(({ lessonId }) => lessonId === id),
            ).length
          }
          total={lessons.length}
          onPress={() => navigation.navigate('Courses')}
        />
        <ProgressTile
          section="history"
          icon="timeline-text-outline"
          gradient="indigo"
          value={
            chapters.filter(({ id }) =>
              quizResults.some(({ chapterId }) => chapterId === id),
            ).length
          }
          total={chapters.length}
          onPress={() => navigation.navigate('History')}
        />
      </View>
      <SectionTitle title={t('more.tools')} />
      <ListCard>
        <ListRow
          icon="calendar-clock"
          title={t('reminders.title')}
          subtitle={
            activeReminderCount > 0
              ? t('reminders.active', { count: activeReminderCount })
              : t('reminders.none')
          }
          onPress={() => navigation.navigate('Reminders')}
        />
        <ListRow
          icon="timetable"
          title={t('timetable.title')}
          subtitle={getPlaceName(location)}
          onPress={() => navigation.navigate('Timetable')}
        />
        <ListRow
          icon="dots-circle"
          title={t('tasbih.title')}
          subtitle={t('tasbih.fatimaTitle')}
          onPress={() => navigation.navigate('Tasbih')}
        />
        <ListRow
          icon="checkbox-marked-circle-outline"
          title={t('missed.title')}
          subtitle={
            remainingCount > 0
              ? t('missed.remaining', { count: remainingCount })
              : t('missed.nothing')
          }
          onPress={() => navigation.navigate('MissedWorship')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="cog-outline"
          title={t('settings.title')}
          subtitle={t('more.settingsHint')}
          onPress={() => navigation.navigate('Settings')}
        />
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Screen>
  );
}
