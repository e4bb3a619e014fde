import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../libs/components';
import { LANGUAGES } from '../../../libs/core/language';
import { LANGUAGE_NAMES, useLocale } from '../../../libs/localization';
import { updateSettings, useAppDispatch } from '../../../libs/redux';
import { RADIUS, useTheme } from '../../../libs/styles';

export function LanguageGrid({
  onChosen,
}: {
  onChosen?(): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const { colors, cardShadow, isSingleColumn } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={locale.t('settings.language')}
      style={styles.grid}
    >
      {LANGUAGES.map(language => {
        const isSelected = language === locale.language;
        return (
          <Touchable
            key={language}
            role="radio"
            label={LANGUAGE_NAMES[language]}
            accessibilityLanguage={language}
            aria-checked={isSelected}
            onPress={() => {
              onChosen?.();
              dispatch(updateSettings({ language }));
            }}
            style={[
              styles.option,
              {
                flexBasis: isSingleColumn ? '100%' : '45%',
                boxShadow: cardShadow,
                borderColor: isSelected ? colors.accent : colors.surface,
                backgroundColor: isSelected
                  ? colors.accentTint
                  : colors.surface,
              },
            ]}
          >
            <AppText variant="label" language={language}>
              {LANGUAGE_NAMES[language]}
            </AppText>
            {isSelected && (
              <Icon name="check-circle" size={20} color="accent" />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 56,
    paddingHorizontal: 13,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
});
