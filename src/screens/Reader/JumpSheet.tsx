import type { ReactElement } from 'react';
import {
  AppText,
  Button,
  Column,
  ListCard,
  Row,
  Sheet,
  Touchable,
} from '../../../libs/components';
import type { LibraryText, Segment } from '../../../libs/content';
import { useLocale } from '../../../libs/localization';
import { NumberBox } from '../shared/NumberBox';

const DEFAULT_SECTION_COUNT = 5;
/** With more sections than this, they are known by number and shown as a grid. */
const MAX_LISTED_SECTION_COUNT = 30;

/** A text that marks no sections is divided evenly. */
function listSectionStarts({
  segments,
  sectionStartIds,
}: LibraryText): Segment[] {
  const interval = Math.ceil(segments.length / DEFAULT_SECTION_COUNT);
  return segments.filter(
    ({ id }, index) => sectionStartIds?.includes(id) ?? index % interval === 0,
  );
}

interface JumpSheetProps {
  text: LibraryText;
  onJump(itemKey: string): void;
  onClose(): void;
}

export function JumpSheet({
  text,
  onJump,
  onClose,
}: JumpSheetProps): ReactElement {
  const { t, formatDigits } = useLocale();
  const sections = listSectionStarts(text);
  return (
    <Sheet title={t('reader.jump')} subtitle={text.title} onClose={onClose}>
      <Button
        variant="secondary"
        icon="arrow-collapse-up"
        label={t('reader.start')}
        onPress={() => onJump('note')}
      />
      {sections.length > MAX_LISTED_SECTION_COUNT ? (
        <Row gap={8} style={{ flexWrap: 'wrap', justifyContent: 'center' }}>
          {sections.map(({ id }, index) => (
            <Touchable
              key={id}
              label={formatDigits(index + 1)}
              onPress={() => onJump(id)}
            >
              <NumberBox value={index + 1} tone="highlight" size={50} />
            </Touchable>
          ))}
        </Row>
      ) : (
        <ListCard>
          {sections.map(({ id, arabic, translation }, index) => (
            <Touchable
              key={id}
              label={`${formatDigits(index + 1)}, ${translation ?? arabic}`}
              onPress={() => onJump(id)}
            >
              <Row style={{ paddingHorizontal: 16, paddingVertical: 8 }}>
                <NumberBox value={index + 1} tone="highlight" size={32} />
                <Column isFlexible>
                  {arabic ? (
                    <AppText
                      variant="recitation"
                      language="ar"
                      scale={0.66}
                      numberOfLines={1}
                    >
                      {arabic}
                    </AppText>
                  ) : null}
                  {translation ? (
                    <AppText
                      variant="caption"
                      color="textSecondary"
                      numberOfLines={1}
                    >
                      {translation}
                    </AppText>
                  ) : null}
                </Column>
              </Row>
            </Touchable>
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
