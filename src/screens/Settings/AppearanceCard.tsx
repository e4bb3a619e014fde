import type { ReactElement } from 'react';
import { Card, SegmentedField } from '../../../libs/components';
import { THEMES } from '../../../libs/database';
import { convertDigits, useLocale } from '../../../libs/localization';
import {
  updateSettings,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';

export function AppearanceCard(): ReactElement {
  const dispatch = useAppDispatch();
  const { t, language, isRtl, digitStyle } = useLocale();
  const settings = useAppSelector(state => state.userData.settings);
  return (
    <Card style={{ gap: 16 }}>
      <SegmentedField
        label={t('settings.theme')}
        values={THEMES}
        selectedValue={settings.theme}
        getLabel={theme => t(`settings.themes.${theme}`)}
        onSelect={theme => dispatch(updateSettings({ theme }))}
      />
      <SegmentedField
        label={t('settings.hourCycle')}
        values={[24, 12] as const}
        selectedValue={settings.hourCycle}
        getLabel={hourCycle => t(`settings.hourCycles.${hourCycle}`)}
        onSelect={hourCycle => dispatch(updateSettings({ hourCycle }))}
      />
      {isRtl && (
        <SegmentedField
          label={t('settings.digits')}
          values={['local', 'latin'] as const}
          selectedValue={digitStyle}
          getLabel={style => convertDigits('123456', language, style)}
          onSelect={digits => dispatch(updateSettings({ digits }))}
        />
      )}
      <SegmentedField
        label={t('settings.units')}
        values={['km', 'mi'] as const}
        selectedValue={settings.units}
        getLabel={units => t(`settings.unitNames.${units}`)}
        onSelect={units => dispatch(updateSettings({ units }))}
      />
    </Card>
  );
}
