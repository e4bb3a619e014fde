import { useMemo, useState, type ReactElement } from 'react';
import { IconButton, Screen, StackHeader } from '../../../libs/components';
import { findText, loadText } from '../../../libs/content';
import { useLocale } from '../../../libs/localization';
import { useKeepAwake } from '../../../libs/platform';
import { useSetting } from '../../../libs/redux';
import type { StackParams, StackScreenProps } from '../../navigation/routes';
import { MissingContentScreen } from '../Errors/MissingContentScreen';
import { BookmarkButton } from '../Library/BookmarkButton';
import { DisplaySheet } from './DisplaySheet';
import { JumpSheet } from './JumpSheet';
import { buildReaderItems } from './reader-items';
import { ReaderItemView } from './ReaderItemView';
import { findItemIndex } from './reading-position';
import { ReadingList } from './ReadingList';
import { useReadingTracker } from './use-reading-position';

/** A shorter text needs no index. */
const MIN_JUMP_SEGMENT_COUNT = 15;

function Reader({ textId, segmentId }: StackParams['Reader']): ReactElement {
  const { t, language } = useLocale();
  const textScale = useSetting('textScale');
  const translationMode = useSetting('translationMode');
  const showsTransliteration = useSetting('showsTransliteration');
  const text = useMemo(() => loadText(textId, language), [language, textId]);
  const items = useMemo(
    () => buildReaderItems(text, translationMode),
    [text, translationMode],
  );
  const tracker = useReadingTracker(textId, segmentId);
  const [openSheet, setOpenSheet] = useState<'display' | 'jump'>();
  const [jumpCount, setJumpCount] = useState(0);
  // Held here because the list recycles its rows.
  const [repetitions, setRepetitions] = useState<Record<string, number>>({});
  useKeepAwake();

  const closeSheet = (): void => setOpenSheet(undefined);
  const jumpTo = (key: string): void => {
    tracker.reportPosition({
      segmentId: key,
      fraction: 0,
      progress: findItemIndex(items, key) / items.length,
    });
    setJumpCount(jumpCount + 1);
    closeSheet();
  };

  const actions = (
    <>
      {text.segments.length >= MIN_JUMP_SEGMENT_COUNT && (
        <IconButton
          icon="format-list-bulleted"
          label={t('reader.jump')}
          onPress={() => setOpenSheet('jump')}
        />
      )}
      <IconButton
        icon="format-size"
        label={t('reader.display')}
        onPress={() => setOpenSheet('display')}
      />
      <BookmarkButton text={text} />
    </>
  );
  return (
    <Screen
      background="readerBackground"
      header={<StackHeader title={text.title} actions={actions} />}
      hasOwnList
    >
      <ReadingList
        key={[
          language,
          textScale,
          translationMode,
          showsTransliteration,
          jumpCount,
        ].join()}
        items={items}
        tracker={tracker}
        renderItem={item => (
          <ReaderItemView
            item={item}
            text={text}
            repetitionCount={repetitions[item.key] ?? 0}
            onRepetitionCountChange={count =>
              setRepetitions(current => ({ ...current, [item.key]: count }))
            }
          />
        )}
      />
      {openSheet === 'display' && (
        <DisplaySheet hasTranslation onClose={closeSheet} />
      )}
      {openSheet === 'jump' && (
        <JumpSheet text={text} onJump={jumpTo} onClose={closeSheet} />
      )}
    </Screen>
  );
}

export function ReaderScreen({
  route: { params },
}: StackScreenProps<'Reader'>): ReactElement {
  const exists = findText(params.textId, useLocale().language) !== undefined;
  return exists ? (
    <Reader key={params.textId} {...params} />
  ) : (
    <MissingContentScreen />
  );
}
