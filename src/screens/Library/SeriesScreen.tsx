import type { ReactElement } from 'react';
import { ListCard, Screen, StackHeader } from '../../../libs/components';
import { listTexts } from '../../../libs/content';
import { useLocale } from '../../../libs/localization';
import type { StackScreenProps } from '../../navigation/routes';
import { TextRow } from './TextRow';

export function SeriesScreen({
  route,
}: StackScreenProps<'Series'>): ReactElement {
  const { seriesId } = route.params;
  const { t, language } = useLocale();
  return (
    <Screen header={<StackHeader title={t(`library.series.${seriesId}`)} />}>
      <ListCard>
        {listTexts(language)
          .filter(text => text.seriesId === seriesId)
          .map(text => (
            <TextRow key={text.id} text={text} />
          ))}
      </ListCard>
    </Screen>
  );
}
