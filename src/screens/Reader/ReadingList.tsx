import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { ProgressBar, useBottomPadding } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { PAGE_MARGIN } from '../../../libs/styles';
import { findItemIndex, type ReadingItem } from './reading-position';
import { usePositionRestore } from './use-position-restore';
import type { ReadingTracker } from './use-reading-position';

const END_TOLERANCE = 24;

interface ReadingListProps<Item> {
  /** The first item is the header and the last the footer. */
  items: Item[];
  tracker: ReadingTracker;
  renderItem(item: Item): ReactElement;
}

/**
 * A virtualised list under a progress line. It opens at the tracker's position,
 * so a new `key` restores that position after a change of layout.
 */
export function ReadingList<Item extends ReadingItem & { kind: string }>({
  items,
  tracker,
  renderItem,
}: ReadingListProps<Item>): ReactElement {
  const { t } = useLocale();
  const bottomPadding = useBottomPadding();
  const listRef = useRef<FlashListRef<Item>>(null);
  const [start] = useState(() => {
    const position = tracker.getPosition();
    return {
      index: position ? findItemIndex(items, position.segmentId) : 0,
      fraction: position?.fraction ?? 0,
    };
  });
  const [percent, setPercent] = useState(
    Math.round((100 * start.index) / items.length),
  );

  const restore = usePositionRestore(listRef, start.index, start.fraction);

  const trackScroll = ({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const index = listRef.current?.getFirstVisibleIndex() ?? 0;
    const layout = listRef.current?.getLayout(index);
    if (!layout || restore.isRunning()) {
      return;
    }
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const isAtEnd =
      contentOffset.y + layoutMeasurement.height >=
      contentSize.height - END_TOLERANCE;
    const progress = isAtEnd ? 1 : index / items.length;
    const fraction = Math.max(
      0,
      Math.min(1, (contentOffset.y - layout.y) / layout.height),
    );
    tracker.reportPosition({ segmentId: items[index].key, fraction, progress });
    setPercent(Math.round(progress * 100));
  };

  return (
    <>
      <ProgressBar
        label={t('reader.progress')}
        progress={percent / 100}
        height={3}
      />
      <FlashList
        ref={listRef}
        tabIndex={0}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        renderItem={({ item }) => renderItem(item)}
        initialScrollIndex={start.index > 0 ? start.index : undefined}
        onLoad={restore.start}
        onScrollBeginDrag={restore.stop}
        onScroll={trackScroll}
        contentContainerStyle={{
          paddingHorizontal: PAGE_MARGIN,
          paddingBottom: bottomPadding,
        }}
      />
    </>
  );
}
