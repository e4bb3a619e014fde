import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SeriesId } from '../../libs/content';
import type { PrayerOccurrence } from '../../libs/core/prayer-schedule';
import type { Reminder } from '../../libs/core/reminders';
import type { PlaybackRequest } from '../../libs/platform';

export type TabParams = {
  Times: undefined;
  Duas: undefined;
  Qibla: undefined;
  /** `date` opens that day's sheet. */
  Calendar: { date?: string } | undefined;
  More: undefined;
};

export type StackParams = {
  FirstRun: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Location: undefined;
  Coordinates: undefined;
  Timetable: undefined;
  Alerts: undefined;
  Voices: undefined;
  Adhan: PrayerOccurrence & Pick<PlaybackRequest, 'trigger'>;
  Series: { seriesId: SeriesId };
  /** `segmentId` overrides the stored position. */
  Reader: { textId: string; segmentId?: string };
  Reminders: undefined;
  ReminderEditor: Pick<Reminder, 'eventId' | 'textId'>;
  Courses: undefined;
  Lesson: { lessonId: string };
  History: undefined;
  Chapter: { chapterId: string };
  Quiz: { chapterId: string };
  Tasbih: undefined;
  MissedWorship: undefined;
  Settings: undefined;
  Method: undefined;
  About: undefined;
  Licences: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;
export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<'Tabs'>
>;

export const navigationRef = createNavigationContainerRef<StackParams>();

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
