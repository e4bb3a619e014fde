import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../localization';
import { MOTION_MS, PAGE_MARGIN, RADIUS, SCRIM, useTheme } from '../styles';
import { AppText, Caption } from './AppText';
import { DirectionView } from './DirectionView';
import { IconButton } from './IconButton';
import { CENTRED_COLUMN } from './Screen';
import { Column, Row } from './Stack';
import { ToastView } from './Toast';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Leaves the screen undimmed, for controls whose effect shows on it. */
  isUndimmed?: boolean;
  onClose(): void;
  children: ReactNode;
}

const SLIDE_DISTANCE = 48;

/** A bottom sheet, open for as long as it is mounted. It hides while another screen covers its own. */
export function Sheet({
  title,
  subtitle,
  isUndimmed,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  useEffect(() => offset.set(withTiming(0, { duration: MOTION_MS })), [offset]);

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <DirectionView style={!isUndimmed && { backgroundColor: SCRIM }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + 24 }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              CENTRED_COLUMN,
              styles.sheet,
              {
                backgroundColor: colors.background,
                borderColor: colors.divider,
              },
              slideStyle,
            ]}
          >
            <Row style={styles.header}>
              <Column isFlexible>
                <AppText role="heading" variant="figure" scale={0.9}>
                  {title}
                </AppText>
                <Caption text={subtitle} />
              </Column>
              <IconButton
                icon="close"
                label={t('common.close')}
                background="surface"
                onPress={onClose}
              />
            </Row>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + PAGE_MARGIN },
              ]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastView />
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    boxShadow: '0 -4px 24px rgba(0, 0, 0, 0.22)',
  },
  header: { padding: PAGE_MARGIN, paddingStart: 20, paddingBottom: 8 },
  content: { paddingHorizontal: PAGE_MARGIN, paddingTop: 4, gap: 12 },
});
