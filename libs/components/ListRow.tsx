import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Language } from '../core/language';
import { useTheme, type Tone } from '../styles';
import { AppText, Caption } from './AppText';
import { Icon, IconBox, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleLanguage?: Language;
  overline?: string;
  /** Shown between the title and the subtitle. */
  detail?: ReactNode;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron, inside the pressable area. */
  trailing?: ReactNode;
  /** What `trailing` says, for screen readers. */
  trailingLabel?: string;
  /** Controls of their own, beside the pressable area. */
  action?: ReactNode;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

function RowIndicator({ isSelected }: { isSelected?: boolean }): ReactElement {
  if (isSelected === undefined) {
    return <Icon name="chevron-right" color="textSecondary" />;
  }
  return isSelected ? (
    <Icon name="check-circle" color="accent" />
  ) : (
    <Icon name="circle-outline" color="textSecondary" />
  );
}

export function ListRow({
  title,
  titleLanguage,
  overline,
  detail,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  trailingLabel,
  action,
  isSelected,
  isDisabled,
  onPress,
}: ListRowProps): ReactElement {
  const { isSingleColumn } = useTheme();
  const isRadio = isSelected !== undefined;
  const hasIndicator = onPress && !trailing && (isRadio || !action);
  const content = (
    <>
      {leading ??
        (icon && !isSingleColumn && <IconBox name={icon} tone={tone} />)}
      <Column isFlexible gap={1}>
        <Caption text={overline} />
        <AppText
          variant="label"
          language={titleLanguage}
          maxFontScale={action ? 1.55 : undefined}
        >
          {title}
        </AppText>
        {detail}
        <Caption text={subtitle} />
      </Column>
      {trailing}
      {hasIndicator && <RowIndicator isSelected={isSelected} />}
    </>
  );
  const contentStyle = [
    styles.content,
    action ? styles.contentBeforeAction : undefined,
  ];
  return (
    <Row gap={0} style={action ? styles.rowWithAction : undefined}>
      {onPress ? (
        <Touchable
          label={[title, overline, subtitle, trailingLabel]
            .filter(Boolean)
            .join(', ')}
          role={isRadio ? 'radio' : 'button'}
          aria-checked={isSelected}
          disabled={isDisabled}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  contentBeforeAction: { paddingEnd: 4 },
  rowWithAction: { paddingEnd: 8 },
});
