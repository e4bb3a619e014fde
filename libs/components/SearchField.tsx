import type { ReactElement } from 'react';
import { useLocale } from '../localization';
import { RADIUS, useTheme } from '../styles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { AppTextInput } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({
  label,
  value,
  onChange,
}: SearchFieldProps): ReactElement {
  const { colors, cardShadow, fontScale } = useTheme();
  const { t } = useLocale();
  return (
    <Row
      gap={8}
      style={{
        paddingStart: 14,
        paddingEnd: 2,
        borderRadius: RADIUS.control,
        backgroundColor: colors.surface,
        boxShadow: cardShadow,
      }}
    >
      <Icon name="magnify" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        enterKeyHint="search"
        style={{
          flex: 1,
          fontSize: 16 * Math.min(fontScale, 1.25),
          outlineWidth: 0,
          outlineStyle: 'solid',
        }}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}
