import type { ReactElement } from 'react';
import { AppText, Column, Row } from '../../../libs/components';
import { useTheme } from '../../../libs/styles';

interface Figure {
  label: string;
  value: string;
}

/** Labelled figures side by side, `columnCount` to a row. */
export function Figures({
  figures,
  columnCount = 3,
  scale = 1,
}: {
  figures: Figure[];
  columnCount?: number;
  scale?: number;
}): ReactElement {
  const { isSingleColumn } = useTheme();
  const width =
    `${Math.floor(100 / (isSingleColumn ? 1 : columnCount))}%` as const;
  return (
    <Row
      gap={0}
      style={{
        flexWrap: 'wrap',
        rowGap: 12,
        justifyContent: 'center',
        alignItems: 'flex-start',
      }}
    >
      {figures.map(({ label, value }) => (
        <Column key={label} accessible style={{ width }}>
          <AppText variant="caption" color="textSecondary" align="center">
            {label}
          </AppText>
          <AppText variant="figure" scale={scale} align="center" isTabular>
            {value}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
