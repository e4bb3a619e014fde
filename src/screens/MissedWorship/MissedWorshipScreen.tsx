import { useState, type ReactElement } from 'react';
import {
  Button,
  EmptyState,
  Screen,
  StackHeader,
  useShowToast,
} from '../../../libs/components';
import type { WorshipKind } from '../../../libs/core/missed-worship';
import { useLocale } from '../../../libs/localization';
import {
  adjustMissedWorship,
  restoreMissedWorship,
  selectMissedWorship,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';
import { BulkEntrySheet } from './BulkEntrySheet';
import { MissedSummary } from './MissedSummary';
import { getWorshipName, WorshipCard } from './WorshipCard';

export function MissedWorshipScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const locale = useLocale();
  const { t } = locale;
  const entries = useAppSelector(selectMissedWorship);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const trackedEntries = entries.filter(({ missedCount }) => missedCount > 0);

  const recordMakeUp = async (kind: WorshipKind): Promise<void> => {
    if (await dispatch(adjustMissedWorship([kind], { madeUp: 1 }))) {
      showToast({
        message: t('missed.recorded', { name: getWorshipName(kind, locale) }),
        onUndo: () => dispatch(adjustMissedWorship([kind], { madeUp: -1 })),
      });
    }
  };

  const changeMissedCounts = async (
    kinds: readonly WorshipKind[],
    missed: number,
  ): Promise<void> => {
    if (await dispatch(adjustMissedWorship(kinds, { missed }))) {
      setIsSheetOpen(false);
      showToast({
        message: t('missed.updated'),
        onUndo: () => dispatch(restoreMissedWorship(entries)),
      });
    }
  };

  return (
    <Screen
      header={<StackHeader title={t('missed.title')} />}
      footer={
        <Button
          icon="plus"
          label={t('missed.add')}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      {trackedEntries.length === 0 ? (
        <EmptyState
          icon="checkbox-marked-circle-outline"
          title={t('missed.nothing')}
          body={t('missed.emptyBody')}
        />
      ) : (
        <MissedSummary entries={trackedEntries} />
      )}
      {trackedEntries.map(entry => (
        <WorshipCard
          key={entry.kind}
          entry={entry}
          onMakeUp={() => recordMakeUp(entry.kind)}
        />
      ))}
      {isSheetOpen && (
        <BulkEntrySheet
          canSubtract={trackedEntries.length > 0}
          onSubmit={changeMissedCounts}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
