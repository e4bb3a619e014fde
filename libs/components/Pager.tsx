import type { ReactElement } from 'react';
import type { ColorName } from '../styles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

interface PagerProps {
  title: string;
  subtitles: string[];
  previousLabel: string;
  nextLabel: string;
  buttonBackground?: ColorName;
  onStep(step: -1 | 1): void;
}

/** A day or month between two arrows. */
export function Pager({
  title,
  subtitles,
  previousLabel,
  nextLabel,
  buttonBackground,
  onStep,
}: PagerProps): ReactElement {
  return (
    <Row gap={8}>
      <IconButton
        icon="chevron-left"
        label={previousLabel}
        background={buttonBackground}
        onPress={() => onStep(-1)}
      />
      <Column isFlexible aria-live="polite">
        <AppText
          role="heading"
          variant="heading"
          align="center"
          maxFontScale={1.3}
        >
          {title}
        </AppText>
        {subtitles.map(subtitle => (
          <AppText
            key={subtitle}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontScale={1.4}
          >
            {subtitle}
          </AppText>
        ))}
      </Column>
      <IconButton
        icon="chevron-right"
        label={nextLabel}
        background={buttonBackground}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
