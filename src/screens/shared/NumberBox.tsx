import type { ReactElement } from 'react';
import { AppText, TintedBox } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import type { Tone } from '../../../libs/styles';

export function NumberBox({
  value,
  size = 44,
  tone = 'accent',
}: {
  value: number;
  size?: number;
  tone?: Tone;
}): ReactElement {
  return (
    <TintedBox tone={tone} size={size}>
      <AppText
        variant="label"
        weight="bold"
        color={tone}
        align="center"
        maxFontScale={1.2}
        scale={size < 40 ? 0.9 : 1.05}
      >
        {useLocale().formatDigits(value)}
      </AppText>
    </TintedBox>
  );
}
