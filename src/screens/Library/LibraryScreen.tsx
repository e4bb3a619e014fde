import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { ScrollView } from 'react-native';
import {
  Chips,
  Column,
  EmptyState,
  Screen,
  SearchField,
  TabHeader,
} from '../../../libs/components';
import { listTexts, loadPhraseIndex } from '../../../libs/content';
import {
  isPhraseQuery,
  MAX_QUERY_LENGTH,
  searchPhrase,
  searchTitles,
} from '../../../libs/core/text-search';
import { useLocale } from '../../../libs/localization';
import { useAppSelector } from '../../../libs/redux';
import { PAGE_MARGIN } from '../../../libs/styles';
import { ContinueReadingCard } from './ContinueReadingCard';
import {
  buildCategoryItems,
  buildSearchItems,
  filterTexts,
  LIBRARY_FILTERS,
  type LibraryFilter,
  type LibraryItem,
} from './library-items';
import { LibraryItemView } from './LibraryItemView';
import { Suggestions } from './Suggestions';

function useLibraryItems(filter: LibraryFilter, query: string): LibraryItem[] {
  const { language } = useLocale();
  const bookmarks = useAppSelector(state => state.userData.bookmarks);
  return useMemo(() => {
    const texts = filterTexts(
      listTexts(language),
      filter,
      bookmarks.map(({ textId }) => textId),
    );
    if (query === '') {
      return buildCategoryItems(texts, filter);
    }
    if (query.length > MAX_QUERY_LENGTH) {
      return [];
    }
    return buildSearchItems(
      texts,
      searchTitles(texts, query),
      isPhraseQuery(query) ? searchPhrase(loadPhraseIndex(), query) : [],
    );
  }, [bookmarks, filter, language, query]);
}

export function LibraryScreen(): ReactElement {
  const { t } = useLocale();
  const listRef = useRef<FlashListRef<LibraryItem>>(null);
  const [filter, setFilter] = useState<LibraryFilter>('all');
  const [query, setQuery] = useState('');
  // Deferred, so that searching never holds up typing.
  const searchedQuery = useDeferredValue(query.trim());
  const items = useLibraryItems(filter, searchedQuery);
  useEffect(() => listRef.current?.scrollToTop(), [searchedQuery]);

  const showAll = (): void => {
    setFilter('all');
    setQuery('');
  };
  const browseAction = { label: t('library.browse'), onPress: showAll };

  const header = (
    <>
      <TabHeader title={t('tabs.duas')} />
      <Column style={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: 6 }}>
        <SearchField
          label={t('library.searchLabel')}
          value={query}
          onChange={setQuery}
        />
      </Column>
    </>
  );
  const listHeader = (
    <Column gap={10}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ marginHorizontal: -PAGE_MARGIN }}
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN }}
      >
        <Chips
          label={t('tabs.duas')}
          values={LIBRARY_FILTERS}
          selectedValue={filter}
          getLabel={value =>
            t(
              value === 'all' || value === 'bookmarked'
                ? `library.${value}`
                : `library.categories.${value}`,
            )
          }
          onSelect={setFilter}
        />
      </ScrollView>
      {filter === 'all' && searchedQuery === '' && (
        <>
          <ContinueReadingCard />
          <Suggestions />
        </>
      )}
    </Column>
  );
  const emptyState =
    searchedQuery === '' ? (
      <EmptyState
        icon="bookmark-outline"
        tone="highlight"
        title={t('library.noBookmarksTitle')}
        body={t('library.noBookmarksBody')}
        action={browseAction}
      />
    ) : (
      <EmptyState
        icon="text-search"
        title={t('library.noResultsTitle')}
        body={t(
          searchedQuery.length > MAX_QUERY_LENGTH
            ? 'common.queryTooLong'
            : 'library.noResultsBody',
        )}
        action={browseAction}
      />
    );

  return (
    <Screen header={header} hasOwnList>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        renderItem={({ item }) => <LibraryItemView item={item} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: PAGE_MARGIN,
          paddingBottom: PAGE_MARGIN,
        }}
      />
    </Screen>
  );
}
