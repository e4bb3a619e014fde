import type { ReactElement } from 'react';
import { AppText, Column } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';

export function SourcesNote({ sources }: { sources: string }): ReactElement {
  const { t } = useLocale();
  return (
    <Column accessible style={{ paddingHorizontal: 4 }}>
      <AppText variant="caption" weight="bold" color="textSecondary">
        {t('common.sources')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {sources}
      </AppText>
    </Column>
  );
}
