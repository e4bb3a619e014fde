import type { ReactElement } from 'react';
import { IconButton } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import {
  toggleBookmark,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';

export function BookmarkButton({
  text: { id, title },
}: {
  text: { id: string; title: string };
}): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocale();
  const isBookmarked = useAppSelector(state =>
    state.userData.bookmarks.some(({ textId }) => textId === id),
  );
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'highlight' : 'textSecondary'}
      label={t(
        isBookmarked ? 'library.removeBookmark' : 'library.addBookmark',
        { title },
      )}
      onPress={() => dispatch(toggleBookmark(id))}
    />
  );
}
