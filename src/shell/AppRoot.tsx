import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ToastView, useShowToast } from '../../libs/components';
import { useLocale } from '../../libs/localization';
import { useServices } from '../../libs/platform';
import {
  sessionChanged,
  startApp,
  useAppDispatch,
  useAppSelector,
} from '../../libs/redux';
import { FONT_FILES } from '../../libs/styles/font-files';
import { RootNavigator } from '../navigation/RootNavigator';
import { CrashScreen } from '../screens/Errors/CrashScreen';
import { StorageErrorScreen } from '../screens/Errors/StorageErrorScreen';

/** Shows the failures that thunks report. */
function useErrorToasts(): void {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { t } = useLocale();
  const errorKey = useAppSelector(state => state.session.errorKey);
  useEffect(() => {
    if (errorKey) {
      showToast({ message: t(errorKey), isError: true });
      dispatch(sessionChanged({ errorKey: undefined }));
    }
  }, [dispatch, errorKey, showToast, t]);
}

/** Holds the splash screen until the fonts and the stored data have loaded. */
export function AppRoot(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const storageStatus = useAppSelector(state => state.session.storageStatus);
  const isLoading =
    storageStatus === 'loading' || !(areFontsLoaded || fontError);

  useErrorToasts();
  useEffect(() => {
    dispatch(startApp());
  }, [dispatch]);
  useEffect(() => {
    if (!isLoading) {
      device.hideSplashScreen();
    }
  }, [device, isLoading]);

  if (isLoading) {
    return null;
  }
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      {storageStatus === 'failed' ? <StorageErrorScreen /> : <RootNavigator />}
      <ToastView />
    </ErrorBoundary>
  );
}
