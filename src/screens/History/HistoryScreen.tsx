import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import {
  AppText,
  Column,
  GradientCard,
  ListCard,
  ListRow,
  Screen,
  Shrine,
  StackHeader,
  useBottomPadding,
} from '../../../libs/components';
import { listChapters, listPersons, type Person } from '../../../libs/content';
import { useLocale } from '../../../libs/localization';
import { useAppSelector } from '../../../libs/redux';
import { PAGE_MARGIN, RADIUS, useTheme } from '../../../libs/styles';
import { NumberBox } from '../shared/NumberBox';
import { formatBestScore, formatHistoricalDate } from './format-history';
import { getPersonGradient } from './person-gradients';

function PersonSection({ person }: { person: Person }): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t } = locale;
  const { colors } = useTheme();
  const quizResults = useAppSelector(state => state.userData.quizResults);
  const birth = formatHistoricalDate({ hijriYear: person.birthYear }, locale);
  const years = person.deathYear
    ? `${birth} – ${formatHistoricalDate({ hijriYear: person.deathYear }, locale)}`
    : t('history.born', { year: birth });
  return (
    <Column gap={8} style={{ paddingTop: 6, paddingBottom: 14 }}>
      <GradientCard
        accessible
        gradient={getPersonGradient(person.id)}
        style={{ borderRadius: RADIUS.card, padding: 16 }}
      >
        <Shrine
          width={120}
          color={colors.gold}
          opacity={0.14}
          style={{ position: 'absolute', bottom: -1, end: 0 }}
        />
        <AppText role="heading" variant="figure" scale={0.9} color="onGradient">
          {person.name}
        </AppText>
        <AppText variant="caption" color="onGradient">
          {person.epithet}
        </AppText>
        <AppText
          variant="caption"
          weight="semibold"
          color="gold"
          style={{ marginTop: 4 }}
        >
          {years}
        </AppText>
      </GradientCard>
      <ListCard>
        {listChapters(locale.language)
          .filter(chapter => chapter.person === person.id)
          .map(({ id, order, title, minuteCount }) => {
            const result = quizResults.find(
              ({ chapterId }) => chapterId === id,
            );
            return (
              <ListRow
                key={id}
                leading={
                  <NumberBox
                    value={order}
                    size={34}
                    tone={result ? 'highlight' : 'accent'}
                  />
                }
                title={title}
                subtitle={locale.joinParts([
                  t('common.minutes', { value: minuteCount }),
                  result && formatBestScore(result, locale),
                ])}
                onPress={() =>
                  navigation.navigate('Chapter', { chapterId: id })
                }
              />
            );
          })}
      </ListCard>
    </Column>
  );
}

export function HistoryScreen(): ReactElement {
  const { t, language } = useLocale();
  const bottomPadding = useBottomPadding();
  return (
    <Screen header={<StackHeader title={t('history.title')} />} hasOwnList>
      <FlashList
        data={listPersons(language)}
        keyExtractor={person => person.id}
        renderItem={({ item }) => <PersonSection person={item} />}
        contentContainerStyle={{
          paddingHorizontal: PAGE_MARGIN,
          paddingBottom: bottomPadding,
        }}
      />
    </Screen>
  );
}
