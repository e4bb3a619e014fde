import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import {
  Button,
  ListCard,
  ListRow,
  type IconName,
} from '../../../libs/components';
import { listTexts, type TextSummary } from '../../../libs/content';
import { listSuggestions, type Suggestion } from '../../../libs/core/occasions';
import { useLocale } from '../../../libs/localization';
import { useSetting } from '../../../libs/redux';
import type { Tone } from '../../../libs/styles';
import { useScheduleStatus } from '../shared/use-schedule';

const LEADING_COUNT = 3;

const SLOTS = {
  today: {
    labelKey: 'common.today',
    icon: 'white-balance-sunny',
    tone: 'highlight',
  },
  tonight: {
    labelKey: 'library.tonight',
    icon: 'weather-night',
    tone: 'highlight',
  },
  afterPrayer: {
    labelKey: 'library.afterPrayer',
    icon: 'hands-pray',
    tone: 'accent',
  },
} as const satisfies Record<
  Suggestion<TextSummary>['slot'],
  { labelKey: string; icon: IconName; tone: Tone }
>;

/** The three most specific texts for today and tonight, and the ta'qib of the current prayer. */
export function Suggestions(): ReactElement | null {
  const navigation = useNavigation();
  const { t, language, joinParts } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const suggestions = listSuggestions(
    listTexts(language),
    useScheduleStatus(),
    useSetting('hijriOffset'),
  );
  const taqib = suggestions.find(({ text }) => text.seriesId === 'taqibat');
  const leading = suggestions.filter(
    (suggestion, index) => index < LEADING_COUNT || suggestion === taqib,
  );
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ListCard role="group" aria-label={t('library.suggestionsTitle')}>
      {(isExpanded ? suggestions : leading).map(({ text, slot }) => (
        <ListRow
          key={text.id}
          icon={SLOTS[slot].icon}
          tone={SLOTS[slot].tone}
          overline={joinParts([
            t(SLOTS[slot].labelKey),
            t('common.minutes', { value: text.minuteCount }),
          ])}
          title={text.title}
          onPress={() => navigation.navigate('Reader', { textId: text.id })}
        />
      ))}
      {leading.length < suggestions.length && (
        <Button
          isCompact
          variant="plain"
          label={t(isExpanded ? 'library.showFewer' : 'library.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListCard>
  );
}
