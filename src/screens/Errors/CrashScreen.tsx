import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState, Screen } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';

export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useLocale();
  return (
    <Screen isCentred>
      <EmptyState
        icon="lightbulb-off-outline"
        tone="highlight"
        title={t('errors.crashTitle')}
        body={t('errors.crashBody')}
        action={{
          label: t('common.retry'),
          onPress: () => resetErrorBoundary(),
        }}
      />
    </Screen>
  );
}
