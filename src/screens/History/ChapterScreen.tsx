import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Column,
  GradientCard,
  IconButton,
  Screen,
  Shrine,
  StackHeader,
} from '../../../libs/components';
import { listChapters, listPersons, loadChapter } from '../../../libs/content';
import { useLocale } from '../../../libs/localization';
import {
  selectQuizResult,
  useAppSelector,
  useSetting,
} from '../../../libs/redux';
import { useTheme } from '../../../libs/styles';
import type { StackScreenProps } from '../../navigation/routes';
import { DisplaySheet } from '../Reader/DisplaySheet';
import { ReadingList } from '../Reader/ReadingList';
import { useReadingTracker } from '../Reader/use-reading-position';
import { SourcesNote } from '../shared/SourcesNote';
import { formatBestScore } from './format-history';
import { getPersonGradient } from './person-gradients';
import { Timeline } from './Timeline';

interface ChapterItem {
  kind: 'cover' | 'paragraph' | 'end';
  key: string;
}

export function ChapterScreen({
  route,
  navigation,
}: StackScreenProps<'Chapter'>): ReactElement {
  const { chapterId } = route.params;
  const locale = useLocale();
  const { t, language } = locale;
  const { colors } = useTheme();
  const textScale = useSetting('textScale');
  const tracker = useReadingTracker(chapterId);
  const result = useAppSelector(state => selectQuizResult(state, chapterId));
  const [isSizeSheetOpen, setIsSizeSheetOpen] = useState(false);
  const chapter = useMemo(
    () => loadChapter(chapterId, language),
    [chapterId, language],
  );
  const chapters = listChapters(language);
  const index = chapters.findIndex(({ id }) => id === chapterId);
  const { title, order, person, minuteCount } = chapters[index];
  const nextChapter = chapters[index + 1];

  const items: ChapterItem[] = [
    { kind: 'cover', key: 'cover' },
    ...Object.keys(chapter.paragraphs).map((key): ChapterItem => ({
      kind: 'paragraph',
      key,
    })),
    { kind: 'end', key: 'end' },
  ];

  const renderItem = ({ kind, key }: ChapterItem): ReactElement => {
    switch (kind) {
      case 'cover':
        return (
          <GradientCard
            gradient={getPersonGradient(person)}
            style={{ marginVertical: 12, gap: 4, paddingBottom: 80 }}
          >
            <Shrine
              width={132}
              color={colors.gold}
              opacity={0.24}
              style={{ position: 'absolute', bottom: -1, end: 0 }}
            />
            <AppText variant="caption" color="onGradient">
              {locale.joinParts([
                t('history.chapterOf', {
                  value: order,
                  total: chapters.length,
                }),
                t('common.minutes', { value: minuteCount }),
              ])}
            </AppText>
            <AppText
              role="heading"
              variant="title"
              scale={0.92}
              color="onGradient"
            >
              {title}
            </AppText>
          </GradientCard>
        );
      case 'paragraph':
        return (
          <View style={{ paddingHorizontal: 4, paddingVertical: 8 }}>
            <AppText
              variant="reading"
              scale={textScale}
              accessibilityLanguage={language}
            >
              {chapter.paragraphs[key]}
            </AppText>
          </View>
        );
      case 'end':
        return (
          <Column gap={12} style={{ paddingTop: 12 }}>
            <Timeline entries={chapter.timeline} />
            <SourcesNote sources={chapter.sources} />
            <Button
              icon="help-circle-outline"
              label={t('history.takeQuiz')}
              onPress={() => navigation.navigate('Quiz', { chapterId })}
            />
            {result && (
              <AppText variant="caption" color="textSecondary" align="center">
                {formatBestScore(result, locale)}
              </AppText>
            )}
            {nextChapter && (
              <Button
                variant="surface"
                label={t('history.nextChapter')}
                onPress={() =>
                  navigation.replace('Chapter', { chapterId: nextChapter.id })
                }
              />
            )}
          </Column>
        );
    }
  };

  const header = (
    <StackHeader
      title={
        listPersons(language).find(({ id }) => id === person)?.name ?? title
      }
      actions={
        <IconButton
          icon="format-size"
          label={t('reader.textSize')}
          onPress={() => setIsSizeSheetOpen(true)}
        />
      }
    />
  );
  return (
    <Screen header={header} hasOwnList>
      <ReadingList
        key={`${language}:${textScale}`}
        items={items}
        tracker={tracker}
        renderItem={renderItem}
      />
      {isSizeSheetOpen && (
        <DisplaySheet onClose={() => setIsSizeSheetOpen(false)} />
      )}
    </Screen>
  );
}
