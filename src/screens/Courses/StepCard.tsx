import { Fragment, type ReactElement } from 'react';
import {
  AppText,
  Badge,
  Card,
  Column,
  Divider,
  Row,
} from '../../../libs/components';
import {
  ILLUSTRATION_IDS,
  loadRecitation,
  type LessonStep,
} from '../../../libs/content';
import { useLocale } from '../../../libs/localization';
import { useSetting } from '../../../libs/redux';
import { SegmentView } from '../Reader/SegmentView';
import { NumberBox } from '../shared/NumberBox';
import { Illustration } from './illustrations';

function RecitationCard({
  recitationId,
}: {
  recitationId: string;
}): ReactElement {
  const { t, language } = useLocale();
  const { title, segments } = loadRecitation(recitationId, language);
  return (
    <Card
      background="readerBackground"
      style={{ gap: 0, paddingHorizontal: 12, paddingBottom: 4 }}
    >
      <AppText variant="caption" weight="bold" color="highlight" align="center">
        {title}
      </AppText>
      {segments.map((segment, index) => (
        <Fragment key={segment.id}>
          {index > 0 && <Divider />}
          <SegmentView
            segment={segment}
            title={title}
            showsTranslation
            showsTransliteration={language !== 'ar'}
          />
          {(segment.repeatCount ?? 1) > 1 && (
            <Row style={{ justifyContent: 'center', paddingBottom: 12 }}>
              <Badge
                tone="highlight"
                icon="repeat"
                label={t('reader.times', { count: segment.repeatCount })}
              />
            </Row>
          )}
        </Fragment>
      ))}
    </Card>
  );
}

export function StepCard({
  step,
  number,
}: {
  step: LessonStep;
  number: number;
}): ReactElement {
  const { t } = useLocale();
  const textScale = useSetting('textScale');
  return (
    <Card>
      <Row>
        <NumberBox value={number} size={34} />
        <Column isFlexible gap={4} style={{ alignItems: 'flex-start' }}>
          <AppText role="heading" variant="heading">
            {step.title}
          </AppText>
          {step.ruling && (
            <Badge
              tone={step.ruling === 'obligatory' ? 'accent' : 'highlight'}
              label={t(`courses.rulings.${step.ruling}`)}
            />
          )}
        </Column>
      </Row>
      {step.illustration && (
        <Card
          background="surfaceMuted"
          style={{ alignItems: 'center', padding: 8 }}
        >
          <Illustration
            id={step.illustration}
            size={
              ILLUSTRATION_IDS.some(id => id === step.illustration) ? 220 : 96
            }
          />
        </Card>
      )}
      <AppText variant="reading" scale={textScale}>
        {step.body}
      </AppText>
      {step.recitationIds?.map(recitationId => (
        <RecitationCard key={recitationId} recitationId={recitationId} />
      ))}
    </Card>
  );
}
