import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, useTheme, type ColorName } from '../styles';
import { AppText } from './AppText';
import { Row } from './Stack';

interface CardProps extends ViewProps {
  background?: ColorName;
}

export function Card({
  background = 'surface',
  style,
  ...props
}: CardProps): ReactElement {
  const { colors, cardShadow } = useTheme();
  return (
    <View
      {...props}
      style={[
        {
          backgroundColor: colors[background],
          borderRadius: RADIUS.card,
          padding: 16,
          gap: 12,
        },
        background === 'surface' && { boxShadow: cardShadow },
        style,
      ]}
    />
  );
}

export function Divider(): ReactElement {
  return (
    <View style={{ height: 1, backgroundColor: useTheme().colors.divider }} />
  );
}

/** A card of rows with a divider between them. */
export function ListCard({ children, ...props }: ViewProps): ReactElement {
  return (
    <Card {...props} style={{ padding: 0, gap: 0 }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

export function SectionTitle({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactElement {
  return (
    <Row
      gap={4}
      style={{
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        marginTop: 6,
      }}
    >
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

/** One row of a card in a virtualised list, where the rows have no common parent. */
export function CardSlice({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactElement {
  const topRadius = isFirst ? RADIUS.card : 0;
  const bottomRadius = isLast ? RADIUS.card : 0;
  return (
    <View
      style={{
        backgroundColor: useTheme().colors.surface,
        borderTopLeftRadius: topRadius,
        borderTopRightRadius: topRadius,
        borderBottomLeftRadius: bottomRadius,
        borderBottomRightRadius: bottomRadius,
      }}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
