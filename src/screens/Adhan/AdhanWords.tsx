import type { ReactElement } from 'react';
import { AppText, Column } from '../../../libs/components';
import { loadRecitation } from '../../../libs/content';
import { useLocale } from '../../../libs/localization';

export function AdhanWords(): ReactElement {
  const { t, language, joinParts } = useLocale();
  return (
    <Column gap={10}>
      {loadRecitation('adhan', language).segments.map(
        ({ id, arabic, translation, repeatCount = 1 }) => (
          <Column key={id} accessible>
            <AppText
              variant="recitation"
              language="ar"
              accessibilityLanguage="ar"
              color="gold"
              align="center"
            >
              {arabic}
            </AppText>
            {translation ? (
              <AppText color="onGradient" align="center">
                {translation}
              </AppText>
            ) : null}
            <AppText variant="tiny" color="onGradient" align="center">
              {joinParts([
                t('reader.times', { count: repeatCount }),
                id === 'wilaya' && t('adhan.wilayaNote'),
              ])}
            </AppText>
          </Column>
        ),
      )}
    </Column>
  );
}
