import type { ReactElement } from 'react';
import { AppText, Column } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';

/** The app's name, for a gradient background. */
export function Wordmark({ caption }: { caption: string }): ReactElement {
  const { t, isRtl } = useLocale();
  return (
    <Column accessible>
      <AppText
        variant="recitation"
        language="ar"
        color="gold"
        align="center"
        scale={1.7}
        maxFontScale={1}
      >
        مِصْبَاح
      </AppText>
      {!isRtl && (
        <AppText variant="title" color="onGradient" align="center">
          {t('app.name')}
        </AppText>
      )}
      <AppText color="onGradient" align="center">
        {caption}
      </AppText>
    </Column>
  );
}
