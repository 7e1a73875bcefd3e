import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import TopicGlyph from '../../components/topics/TopicGlyph';
import {
  ActionBar,
  AppText,
  Button,
  Card,
  Column,
  Heading,
  ListCard,
  Pill,
  Row,
  Screen,
  ScrollContent,
} from '../../components/ui';
import { getSubtopic, getTopic } from '../../content';
import useAnnouncement from '../../hooks/useAnnouncement';
import { PLACEMENT_REQUESTS } from '../../progress';
import CheckpointRow from './CheckpointRow';

const Title = styled(Heading)`
  margin-top: ${({ theme }) => theme.spacing.lg}px;
`;

const RecommendationCard = styled(Card)`
  align-items: center;
  gap: ${({ theme }) => theme.spacing.md}px;
  border-width: 2px;
  border-color: ${({ theme, $level }) => theme.tones[$level].color};
`;

/** The recommended level and subtopic, and the score of each checkpoint. result is scorePlacement's. */
export default function PlacementResult({ result: { score, recommendedSubtopicId, checkpoints }, onContinue }) {
  const { t } = useTranslation('placement');
  const subtopic = getSubtopic(recommendedSubtopicId);
  const topic = getTopic(subtopic.topicId);
  const itemCount = PLACEMENT_REQUESTS.length;
  useAnnouncement(`${t('result.title')}: ${t(subtopic.nameKey)}`);

  return (
    <Screen>
      <ScrollContent>
        <Title variant="display" align="center">
          {t('result.title')}
        </Title>
        <RecommendationCard $level={topic.level}>
          <TopicGlyph topic={topic} size={64} />
          <Column $gap="xxs">
            <AppText variant="detail" color="textMuted" align="center">
              {t(topic.nameKey)}
            </AppText>
            <Heading variant="title" align="center">
              {t(subtopic.nameKey)}
            </Heading>
          </Column>
          <Pill tone={topic.level} label={t(`result.levels.${topic.level}`)} />
          <AppText variant="detail" color="textMuted" align="center">
            {t(score === itemCount ? 'result.perfectMessage' : 'result.message')}
          </AppText>
        </RecommendationCard>
        <Row $justify="space-between" $wrap>
          <Heading>{t('result.answers')}</Heading>
          <AppText variant="label" color="textMuted">
            {t('result.score', { score, itemCount })}
          </AppText>
        </Row>
        <ListCard>
          {checkpoints.map((checkpoint) => (
            <CheckpointRow key={checkpoint.subtopicId} checkpoint={checkpoint} />
          ))}
        </ListCard>
      </ScrollContent>
      <ActionBar>
        <Button title={t('result.openMap')} onPress={onContinue} />
      </ActionBar>
    </Screen>
  );
}
