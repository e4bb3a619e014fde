import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  CENTRED_COLUMN,
  Icon,
  Row,
  Touchable,
  type IconName,
} from '../../libs/components';
import { useLocale } from '../../libs/localization';
import { RADIUS, useTheme } from '../../libs/styles';
import { CountdownBar } from './CountdownBar';
import type { TabParams } from './routes';

const TABS = [
  { name: 'Times', labelKey: 'tabs.times', icon: 'clock-outline' },
  {
    name: 'Duas',
    labelKey: 'tabs.duas',
    icon: 'book-open-page-variant-outline',
  },
  { name: 'Qibla', labelKey: 'tabs.qibla', icon: 'compass-outline' },
  {
    name: 'Calendar',
    labelKey: 'tabs.calendar',
    icon: 'calendar-month-outline',
  },
  { name: 'More', labelKey: 'tabs.more', icon: 'view-grid-outline' },
] as const satisfies {
  name: keyof TabParams;
  labelKey: string;
  icon: IconName;
}[];

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocale();
  const activeName = state.routes[state.index].name;
  return (
    <View>
      {activeName !== 'Times' && <CountdownBar />}
      <View
        style={{
          backgroundColor: colors.surface,
          borderTopWidth: 1,
          borderColor: colors.divider,
          paddingBottom: insets.bottom,
        }}
      >
        <Row role="tablist" gap={0} style={CENTRED_COLUMN}>
          {TABS.map(({ name, labelKey, icon }) => {
            const isActive = name === activeName;
            const color = isActive ? 'accent' : 'textSecondary';
            return (
              <Touchable
                key={name}
                role="tab"
                label={t(labelKey)}
                aria-selected={isActive}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <View
                  style={[
                    styles.indicator,
                    isActive && { backgroundColor: colors.accentTint },
                  ]}
                >
                  <Icon name={icon} size={24} color={color} />
                </View>
                <AppText
                  variant="tiny"
                  maxFontScale={1.05}
                  numberOfLines={1}
                  color={color}
                  weight={isActive ? 'bold' : 'regular'}
                >
                  {t(labelKey)}
                </AppText>
              </Touchable>
            );
          })}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 7 },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
