import type { ReactElement } from 'react';
import {
  AppText,
  Card,
  GradientCard,
  IconBox,
  ListCard,
  ListRow,
  Row,
  Screen,
  Shrine,
  StackHeader,
  type IconName,
} from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { useServices } from '../../../libs/platform';
import { NIGHT_SILHOUETTE } from '../../../libs/styles';
import { version } from '../../../package.json';
import type { StackScreenProps } from '../../navigation/routes';
import { Wordmark } from '../shared/Wordmark';

const TOPICS = [
  { name: 'privacy', icon: 'shield-lock-outline' },
  { name: 'times', icon: 'clock-outline' },
  { name: 'content', icon: 'book-open-page-variant-outline' },
  { name: 'credits', icon: 'heart-outline' },
] as const satisfies { name: string; icon: IconName }[];

export function AboutScreen({
  navigation,
}: StackScreenProps<'About'>): ReactElement {
  const { t, language, joinParts } = useLocale();
  const { voices } = useServices();
  return (
    <Screen header={<StackHeader title={t('about.title')} />}>
      <GradientCard
        gradient="day"
        style={{
          alignItems: 'center',
          paddingTop: 8,
          paddingBottom: 0,
          gap: 12,
        }}
      >
        <Wordmark
          caption={joinParts([
            t('app.subtitle'),
            t('about.version', { version }),
          ])}
        />
        <Shrine width={140} color={NIGHT_SILHOUETTE} opacity={0.4} />
      </GradientCard>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name} style={{ gap: 8 }}>
          <Row>
            <IconBox name={icon} size={36} />
            <AppText role="heading" variant="heading">
              {t(`about.${name}Title`)}
            </AppText>
          </Row>
          <AppText color="textSecondary">{t(`about.${name}Body`)}</AppText>
        </Card>
      ))}
      <ListCard>
        {voices.map(voice => (
          <ListRow
            key={voice.id}
            icon="account-voice"
            title={voice.labels[language]}
            subtitle={joinParts([voice.reciter, voice.credit, voice.licence])}
          />
        ))}
        <ListRow
          icon="license"
          title={t('about.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
      </ListCard>
    </Screen>
  );
}
