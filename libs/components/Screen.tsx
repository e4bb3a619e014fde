import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../localization';
import {
  MAX_CONTENT_WIDTH,
  PAGE_MARGIN,
  useTheme,
  type ColorName,
} from '../styles';
import { AppText, Caption } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

export const CENTRED_COLUMN: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
};

/** The space that scrolling content leaves below itself. Inside a tab, the tab bar covers the home indicator. */
export function useBottomPadding(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return PAGE_MARGIN + (isInTab ? 0 : bottom);
}

interface HeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({
  title,
  actions,
  onBack,
}: HeaderProps & { onBack?(): void }): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <Row gap={2} style={styles.stackHeader}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <AppText
        role="heading"
        variant="heading"
        maxFontScale={1.3}
        numberOfLines={2}
        style={styles.flexible}
      >
        {title}
      </AppText>
      {actions}
    </Row>
  );
}

export function TabHeader({
  title,
  subtitle,
  actions,
}: HeaderProps & { subtitle?: string }): ReactElement {
  return (
    <Row gap={8} style={styles.tabHeader}>
      <Column style={styles.tabTitle}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <Caption text={subtitle} />
      </Column>
      {actions}
    </Row>
  );
}

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  background?: ColorName;
  /** Set if `children` is a list that scrolls by itself. */
  hasOwnList?: boolean;
  /** Centres short content vertically. */
  isCentred?: boolean;
  children: ReactNode;
}

/** The frame of a screen: safe areas, keyboard avoidance, scrolling, and a centred column on tablets. */
export function Screen({
  header,
  footer,
  background = 'background',
  hasOwnList,
  isCentred,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.flexible,
        {
          backgroundColor: colors[background],
          paddingTop: top,
          paddingHorizontal: Math.max(left, right),
        },
      ]}
    >
      <View style={CENTRED_COLUMN}>{header}</View>
      {hasOwnList ? (
        <View style={[styles.flexible, CENTRED_COLUMN]}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            CENTRED_COLUMN,
            styles.content,
            isCentred && styles.centred,
            { paddingBottom: footer ? PAGE_MARGIN : bottomPadding },
          ]}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <View
          style={[
            CENTRED_COLUMN,
            styles.content,
            { paddingBottom: bottomPadding },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: 'center' },
  stackHeader: { minHeight: 56, paddingHorizontal: 6 },
  tabHeader: {
    minHeight: 60,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 6,
    flexWrap: 'wrap',
  },
  tabTitle: { flexGrow: 1, flexShrink: 1 },
  content: { paddingHorizontal: PAGE_MARGIN, paddingTop: 6, gap: 12 },
});
