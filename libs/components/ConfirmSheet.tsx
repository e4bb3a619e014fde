import type { ReactElement } from 'react';
import { useLocale } from '../localization';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useLocale();
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText
        color="textSecondary"
        style={{ paddingHorizontal: 4, paddingBottom: 8 }}
      >
        {body}
      </AppText>
      <Button
        variant="destructive"
        icon="delete-outline"
        label={confirmLabel}
        onPress={onConfirm}
      />
      <Button variant="surface" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
