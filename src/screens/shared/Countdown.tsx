import type { ReactElement } from 'react';
import {
  AppText,
  useSecondsUntil,
  type AppTextProps,
} from '../../../libs/components';
import { useLocale } from '../../../libs/localization';

/** The only component that re-renders every second. */
export function Countdown({
  epochMs,
  ...textProps
}: AppTextProps & { epochMs: number }): ReactElement {
  const { formatDuration } = useLocale();
  return (
    <AppText {...textProps} role="timer" isTabular>
      {formatDuration(useSecondsUntil(epochMs))}
    </AppText>
  );
}
