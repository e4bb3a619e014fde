import { useState, type ReactElement } from 'react';
import { AppText, Button, Sheet } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { dismissMethodPrompt, useAppDispatch } from '../../../libs/redux';
import { MethodList } from './MethodList';

export function MethodPromptSheet(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { t } = useLocale();
  // Hidden at once, so that a failed write cannot keep the sheet over Home.
  const [isDismissed, setIsDismissed] = useState(false);
  const dismiss = (): void => {
    setIsDismissed(true);
    dispatch(dismissMethodPrompt());
  };
  if (isDismissed) {
    return null;
  }
  return (
    <Sheet title={t('method.promptTitle')} onClose={dismiss}>
      <AppText color="textSecondary" style={{ paddingHorizontal: 4 }}>
        {t('method.promptBody')}
      </AppText>
      <MethodList />
      <Button label={t('common.done')} onPress={dismiss} />
    </Sheet>
  );
}
