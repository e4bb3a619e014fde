import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText, Button, Column } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { useKeepAwake } from '../../../libs/platform';
import { Countdown } from '../shared/Countdown';

export function CountdownPanel({
  callTime,
}: {
  callTime: number;
}): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  useKeepAwake();
  return (
    <>
      <Column accessible>
        <AppText color="onGradient" align="center">
          {t('adhan.startsIn')}
        </AppText>
        <Countdown
          epochMs={callTime}
          variant="title"
          color="gold"
          align="center"
        />
      </Column>
      <Button
        variant="surface"
        icon="stop"
        label={t('adhan.stop')}
        onPress={navigation.goBack}
      />
    </>
  );
}
