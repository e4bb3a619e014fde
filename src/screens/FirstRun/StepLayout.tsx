import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  CENTRED_COLUMN,
  Column,
  GradientCard,
  Icon,
  IconButton,
  Row,
  Shrine,
  TintedBox,
  type IconName,
} from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import {
  GRADIENTS,
  NIGHT_SILHOUETTE,
  PAGE_MARGIN,
  RADIUS,
  TRANSLUCENT_WHITE,
  useTheme,
} from '../../../libs/styles';
import { Wordmark } from '../shared/Wordmark';

const STEP_GRADIENTS = ['day', 'twilight', 'night'] as const;

function StepDots({ stepIndex }: { stepIndex: number }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocale();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('firstRun.step', {
        value: stepIndex + 1,
        total: STEP_GRADIENTS.length,
      })}
      gap={6}
      style={styles.dots}
    >
      {STEP_GRADIENTS.map((name, index) => (
        <View
          key={name}
          style={[
            styles.dot,
            index === stepIndex
              ? { width: 22, backgroundColor: colors.accent }
              : { backgroundColor: colors.divider },
          ]}
        />
      ))}
    </Row>
  );
}

interface StepLayoutProps {
  stepIndex: number;
  /** Replaces the app's name in the picture. */
  icon?: IconName;
  title: string;
  body?: string;
  footer: ReactNode;
  onBack?(): void;
  children?: ReactNode;
}

export function StepLayout({
  stepIndex,
  icon,
  title,
  body,
  footer,
  onBack,
  children,
}: StepLayoutProps): ReactElement {
  const { t } = useLocale();
  const { isSingleColumn } = useTheme();
  const insets = useSafeAreaInsets();
  const gradient = STEP_GRADIENTS[stepIndex];
  const actions = (
    <Column
      gap={8}
      style={[
        CENTRED_COLUMN,
        styles.footer,
        { paddingBottom: insets.bottom + PAGE_MARGIN },
      ]}
    >
      <StepDots stepIndex={stepIndex} />
      {footer}
    </Column>
  );
  return (
    <Column isFlexible>
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <View
        style={{ height: insets.top, backgroundColor: GRADIENTS[gradient][0] }}
      />
      <ScrollView
        key={title}
        tabIndex={0}
        bounces={false}
        contentContainerStyle={styles.scrollContent}
      >
        <GradientCard gradient={gradient} style={styles.picture}>
          <Column isFlexible={!isSingleColumn} style={styles.emblem}>
            {icon ? (
              <TintedBox size={80} backgroundColor={TRANSLUCENT_WHITE}>
                <Icon name={icon} size={44} color="gold" />
              </TintedBox>
            ) : (
              <Wordmark caption={t('app.promise')} />
            )}
          </Column>
          <Shrine
            width={children ? 160 : 280}
            color={NIGHT_SILHOUETTE}
            opacity={0.4}
          />
          {onBack && (
            <View style={styles.back}>
              <IconButton
                icon="chevron-left"
                color="onGradient"
                label={t('common.back')}
                onPress={onBack}
              />
            </View>
          )}
        </GradientCard>
        <Column gap={12} style={[CENTRED_COLUMN, styles.content]}>
          <AppText
            role="heading"
            variant={body ? 'figure' : 'heading'}
            align={body ? 'center' : 'start'}
          >
            {title}
          </AppText>
          {body ? (
            <AppText color="textSecondary" align="center">
              {body}
            </AppText>
          ) : null}
          {children}
        </Column>
        {isSingleColumn && actions}
      </ScrollView>
      {!isSingleColumn && actions}
    </Column>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  picture: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: 0,
    borderBottomLeftRadius: RADIUS.hero,
    borderBottomRightRadius: RADIUS.hero,
    paddingBottom: 0,
  },
  emblem: { justifyContent: 'center', paddingBottom: 16 },
  back: { position: 'absolute', top: 6, start: 6 },
  content: { padding: PAGE_MARGIN, paddingTop: 22 },
  footer: { paddingHorizontal: PAGE_MARGIN },
  dots: { justifyContent: 'center', paddingVertical: 10 },
  dot: { width: 7, height: 7, borderRadius: 4 },
});
