import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../localization';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, RADIUS, useTheme } from '../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

export interface Toast {
  message: string;
  isError?: boolean;
  onUndo?(): void;
}

const MESSAGE_DURATION_MS = 3_000;
const ACTION_DURATION_MS = 7_000;

const ToastContext = createContext<Toast | undefined>(undefined);
const ShowToastContext = createContext<(toast: Toast | undefined) => void>(
  () => undefined,
);

export function useShowToast(): (toast: Toast) => void {
  return useContext(ShowToastContext);
}

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<Toast>();
  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(undefined),
      toast.isError || toast.onUndo ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

/** Shows the current toast. A modal covers the app's, so each modal has one too. */
export function ToastView(): ReactElement | null {
  const toast = useContext(ToastContext);
  const setToast = useContext(ShowToastContext);
  const { colors } = useTheme();
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  if (!toast) {
    return null;
  }
  const undo = (): void => {
    setToast(undefined);
    toast.onUndo?.();
  };
  return (
    <View style={[styles.container, { bottom: bottom + 104 }]}>
      <Row
        role="alert"
        gap={10}
        style={[styles.toast, { backgroundColor: colors.text }]}
      >
        <Icon
          name={toast.isError ? 'alert-circle-outline' : 'check-circle-outline'}
          color="background"
        />
        <AppText color="background" maxFontScale={1.4} style={styles.message}>
          {toast.message}
        </AppText>
        {toast.onUndo && (
          <Touchable
            label={t('common.undo')}
            onPress={undo}
            style={styles.undo}
          >
            <AppText variant="label" color="accentTint" maxFontScale={1.4}>
              {t('common.undo')}
            </AppText>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    start: PAGE_MARGIN,
    end: PAGE_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: 16,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: 14 },
  undo: { justifyContent: 'center' },
});
