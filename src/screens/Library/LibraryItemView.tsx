import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  CardSlice,
  Icon,
  ListRow,
  Row,
  SectionTitle,
  Touchable,
} from '../../../libs/components';
import { loadSegment } from '../../../libs/content';
import { useLocale } from '../../../libs/localization';
import type { LibraryEntry, LibraryItem } from './library-items';
import { TextRow } from './TextRow';

function EntryRow({ entry }: { entry: LibraryEntry }): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  switch (entry.kind) {
    case 'text':
      return <TextRow text={entry.text} />;
    case 'series':
      return (
        <ListRow
          icon="bookshelf"
          title={t(`library.series.${entry.seriesId}`)}
          subtitle={t('library.textCount', { count: entry.textCount })}
          onPress={() =>
            navigation.navigate('Series', { seriesId: entry.seriesId })
          }
        />
      );
    case 'phrase': {
      const segment = loadSegment(entry.text.id, entry.segmentIndex);
      return (
        <Touchable
          label={`${entry.text.title}, ${segment.arabic}`}
          onPress={() =>
            navigation.navigate('Reader', {
              textId: entry.text.id,
              segmentId: segment.id,
            })
          }
          style={{ paddingHorizontal: 16, paddingVertical: 12 }}
        >
          <Row style={{ justifyContent: 'space-between' }}>
            <AppText variant="label">{entry.text.title}</AppText>
            <Icon name="chevron-right" color="textSecondary" />
          </Row>
          <AppText
            variant="recitation"
            language="ar"
            scale={0.72}
            align="center"
            color="accent"
          >
            {segment.arabic}
          </AppText>
        </Touchable>
      );
    }
  }
}

export function LibraryItemView({ item }: { item: LibraryItem }): ReactElement {
  const { t } = useLocale();
  if (item.kind === 'heading') {
    return (
      <View style={{ paddingVertical: 10 }}>
        <SectionTitle title={t(`library.${item.key}`)} />
      </View>
    );
  }
  return (
    <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
      <EntryRow entry={item} />
    </CardSlice>
  );
}
