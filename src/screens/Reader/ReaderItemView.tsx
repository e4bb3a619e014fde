import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Divider, SectionTitle } from '../../../libs/components';
import type { LibraryText } from '../../../libs/content';
import { useLocale } from '../../../libs/localization';
import { useSetting } from '../../../libs/redux';
import { Ornament } from './Ornament';
import type { ReaderItem } from './reader-items';
import { RepeatCounter } from './RepeatCounter';
import { SegmentView } from './SegmentView';
import { TextEnd } from './TextEnd';
import { TextNote } from './TextNote';

interface ReaderItemViewProps {
  item: ReaderItem;
  text: LibraryText;
  repetitionCount: number;
  onRepetitionCountChange(count: number): void;
}

export function ReaderItemView({
  item,
  text,
  repetitionCount,
  onRepetitionCountChange,
}: ReaderItemViewProps): ReactElement {
  const { t, language } = useLocale();
  const textScale = useSetting('textScale');
  const showsTranslation = useSetting('translationMode') === 'interleaved';
  const showsTransliteration = useSetting('showsTransliteration');
  switch (item.kind) {
    case 'note':
      return <TextNote text={text} />;
    case 'segment':
      return (
        <>
          {item.sectionNumber ? (
            <Ornament number={item.sectionNumber} />
          ) : (
            item.segment !== text.segments[0] && <Divider />
          )}
          <SegmentView
            segment={item.segment}
            title={text.title}
            showsTranslation={showsTranslation}
            showsTransliteration={showsTransliteration}
          />
        </>
      );
    case 'counter':
      return (
        <RepeatCounter
          target={item.repeatCount}
          count={repetitionCount}
          onChange={onRepetitionCountChange}
        />
      );
    case 'translationHeading':
      return (
        <View style={{ gap: 8, paddingBottom: 8 }}>
          <Ornament />
          <SectionTitle title={t('reader.translation')} />
        </View>
      );
    case 'translation':
      return (
        <View style={{ paddingVertical: 4 }}>
          <AppText
            variant="reading"
            scale={textScale}
            accessibilityLanguage={language}
          >
            {item.segment.translation}
          </AppText>
        </View>
      );
    case 'end':
      return <TextEnd nextTextId={text.nextTextId} />;
  }
}
