import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useLocale } from '../../libs/localization';
import { selectIsSetUp, useAppSelector } from '../../libs/redux';
import { useTheme } from '../../libs/styles';
import { AboutScreen } from '../screens/About/AboutScreen';
import { LicencesScreen } from '../screens/About/LicencesScreen';
import { AdhanScreen } from '../screens/Adhan/AdhanScreen';
import { AlertsScreen } from '../screens/Alerts/AlertsScreen';
import { CoursesScreen } from '../screens/Courses/CoursesScreen';
import { LessonScreen } from '../screens/Courses/LessonScreen';
import { FirstRunScreen } from '../screens/FirstRun/FirstRunScreen';
import { ChapterScreen } from '../screens/History/ChapterScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { QuizScreen } from '../screens/History/QuizScreen';
import { SeriesScreen } from '../screens/Library/SeriesScreen';
import { CoordinatesScreen } from '../screens/Location/CoordinatesScreen';
import { LocationScreen } from '../screens/Location/LocationScreen';
import { MethodScreen } from '../screens/Method/MethodScreen';
import { MissedWorshipScreen } from '../screens/MissedWorship/MissedWorshipScreen';
import { ReaderScreen } from '../screens/Reader/ReaderScreen';
import { ReminderEditorScreen } from '../screens/Reminders/ReminderEditorScreen';
import { RemindersScreen } from '../screens/Reminders/RemindersScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TasbihScreen } from '../screens/Tasbih/TasbihScreen';
import { TimetableScreen } from '../screens/Timetable/TimetableScreen';
import { VoicesScreen } from '../screens/Voices/VoicesScreen';
import { AppEvents } from '../shell/AppEvents';
import { navigationRef, type StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  const base = isDark ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
    },
  };
}

export function RootNavigator(): ReactElement {
  const direction = useLocale().isRtl ? 'rtl' : 'ltr';
  const isSetUp = useAppSelector(selectIsSetUp);
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  const savedState = useRef<NavigationState>(undefined);

  return (
    // Native screens keep the direction that they were created with, so a change remounts them in the same state.
    <NavigationContainer
      key={direction}
      ref={navigationRef}
      direction={direction}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      initialState={savedState.current}
      onStateChange={state => (savedState.current = state)}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        {isSetUp ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Location" component={LocationScreen} />
            <Stack.Screen name="Timetable" component={TimetableScreen} />
            <Stack.Screen name="Alerts" component={AlertsScreen} />
            <Stack.Screen name="Voices" component={VoicesScreen} />
            <Stack.Screen
              name="Adhan"
              component={AdhanScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen name="Series" component={SeriesScreen} />
            <Stack.Screen name="Reader" component={ReaderScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen
              name="ReminderEditor"
              component={ReminderEditorScreen}
            />
            <Stack.Screen name="Courses" component={CoursesScreen} />
            <Stack.Screen name="Lesson" component={LessonScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Chapter" component={ChapterScreen} />
            <Stack.Screen name="Quiz" component={QuizScreen} />
            <Stack.Screen name="Tasbih" component={TasbihScreen} />
            <Stack.Screen
              name="MissedWorship"
              component={MissedWorshipScreen}
            />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Method" component={MethodScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
          </>
        ) : (
          <Stack.Screen name="FirstRun" component={FirstRunScreen} />
        )}
        {/* The swipe back is off because the screen asks before it discards typed text. */}
        <Stack.Screen
          name="Coordinates"
          component={CoordinatesScreen}
          options={{ gestureEnabled: false }}
        />
      </Stack.Navigator>
      {isSetUp && isReady && <AppEvents />}
    </NavigationContainer>
  );
}
