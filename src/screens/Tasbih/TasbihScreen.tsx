import { useState, type ReactElement } from 'react';
import {
  AppText,
  Badge,
  Button,
  Column,
  Row,
  Screen,
  SegmentedControl,
  StackHeader,
  Touchable,
  useShowToast,
} from '../../../libs/components';
import { loadRecitation } from '../../../libs/content';
import {
  getTasbihProgress,
  TASBIH_MODES,
  type TasbihMode,
} from '../../../libs/core/tasbih';
import { useLocale } from '../../../libs/localization';
import { useKeepAwake } from '../../../libs/platform';
import {
  countTasbih,
  saveTasbihCounter,
  selectTasbihCounter,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';
import { useTheme } from '../../../libs/styles';
import { ProgressRing } from '../shared/ProgressRing';
import { TargetSheet } from './TargetSheet';

const RECITATION_IDS: Partial<Record<TasbihMode, string>> = {
  fatima: 'tasbih-fatima',
  salawat: 'salawat',
};

export function TasbihScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { t, language, formatNumber } = useLocale();
  const { isSingleColumn } = useTheme();
  const [mode, setMode] = useState<TasbihMode>('fatima');
  const [isEditingTarget, setIsEditingTarget] = useState(false);
  const counter = useAppSelector(state => selectTasbihCounter(state, mode));
  const { stageIndex, stageCount, stageTarget, isComplete } =
    getTasbihProgress(counter);
  const recitationId = RECITATION_IDS[mode];
  const phrase = recitationId
    ? loadRecitation(recitationId, language).segments[stageIndex]
    : undefined;
  const total = t('common.countOfTotal', {
    value: counter.count,
    total: counter.target,
  });
  useKeepAwake();

  const reset = async (): Promise<void> => {
    if (await dispatch(saveTasbihCounter({ ...counter, count: 0 }))) {
      showToast({
        message: t('tasbih.wasReset'),
        onUndo: () => dispatch(saveTasbihCounter(counter)),
      });
    }
  };

  return (
    <Screen header={<StackHeader title={t('tasbih.title')} />} isCentred>
      <SegmentedControl
        label={t('tasbih.title')}
        values={TASBIH_MODES}
        selectedValue={mode}
        getLabel={value => t(`tasbih.modes.${value}`)}
        onSelect={setMode}
      />
      <Touchable
        label={[t('tasbih.count'), phrase?.translation ?? phrase?.arabic, total]
          .filter(Boolean)
          .join(', ')}
        onPress={() => dispatch(countTasbih(mode, 1))}
        style={{
          flexGrow: 1,
          alignItems: 'center',
          justifyContent: 'center',
          gap: 20,
        }}
      >
        <Column>
          {phrase ? (
            <AppText
              variant="recitation"
              language="ar"
              scale={mode === 'fatima' ? 1.4 : 1}
              align="center"
            >
              {phrase.arabic}
            </AppText>
          ) : (
            <AppText variant="figure" align="center">
              {t('tasbih.freeTitle')}
            </AppText>
          )}
          {phrase?.translation ? (
            <AppText color="textSecondary" align="center" maxFontScale={1.3}>
              {phrase.translation}
            </AppText>
          ) : null}
        </Column>
        <ProgressRing
          size={isSingleColumn ? 190 : 264}
          progress={Math.min(1, stageCount / stageTarget)}
        >
          <AppText variant="display" scale={1.4} maxFontScale={1} isTabular>
            {formatNumber(stageCount)}
          </AppText>
          <AppText color="textSecondary" maxFontScale={1.3}>
            {t('tasbih.targetValue', { value: formatNumber(stageTarget) })}
          </AppText>
        </ProgressRing>
        {isComplete ? (
          <Badge icon="check-circle" label={t('tasbih.complete')} />
        ) : (
          <Badge
            icon="gesture-tap"
            label={counter.count === 0 ? t('reader.repeat') : total}
          />
        )}
      </Touchable>
      <Row gap={8} style={{ justifyContent: 'center', flexWrap: 'wrap' }}>
        <Button
          isCompact
          variant="surface"
          icon="undo"
          label={t('common.undo')}
          isDisabled={counter.count === 0}
          onPress={() => dispatch(countTasbih(mode, -1))}
        />
        <Button
          isCompact
          variant="surface"
          icon="restore"
          label={t('common.reset')}
          isDisabled={counter.count === 0}
          onPress={reset}
        />
        {mode !== 'fatima' && (
          <Button
            isCompact
            variant="surface"
            icon="flag-outline"
            label={t('tasbih.target')}
            onPress={() => setIsEditingTarget(true)}
          />
        )}
      </Row>
      {isEditingTarget && (
        <TargetSheet
          counter={counter}
          onClose={() => setIsEditingTarget(false)}
        />
      )}
    </Screen>
  );
}
