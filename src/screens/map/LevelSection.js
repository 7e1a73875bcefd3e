import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Column, Grid, Heading, Pill, Row } from '../../components/ui';
import { getLevelTopics } from '../../content';
import { useProgress } from '../../context';
import { getTopicStars } from '../../progress';
import TopicCard from './TopicCard';

const Container = styled(Column)`
  padding: ${({ theme: { spacing } }) => `0px ${spacing.lg}px ${spacing.lg}px`};
`;

/** recommendedCardRef is attached to the card of recommendedSubtopic, if that card is in this level. */
export default function LevelSection({ level, recommendedSubtopic, recommendedCardRef, ...containerProps }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { progress } = useProgress();
  const levelName = t(`common:levels.${level}`);

  return (
    <Container $gap="xs" {...containerProps}>
      <Row $justify="space-between" $wrap>
        <Heading variant="title">{levelName}</Heading>
        <Pill
          icon="timer-outline"
          tone={level}
          label={t('common:modes.timed')}
          spokenLabel={t('map.timedLevel', { level: levelName })}
          onPress={() => navigation.navigate('TimedSetup', { scopeId: level })}
        />
      </Row>
      <Grid minColumnWidth={160} maxColumnCount={3}>
        {getLevelTopics(level).map((topic) => {
          const cardProps = { topic, stars: getTopicStars(progress, topic.id) };
          if (topic.id !== recommendedSubtopic?.topicId) return <TopicCard key={topic.id} {...cardProps} />;
          // A Reanimated component attaches its ref only when it mounts, so the recommended card has its own key.
          return (
            <TopicCard
              key={recommendedSubtopic.id}
              ref={recommendedCardRef}
              recommendedSubtopic={recommendedSubtopic}
              {...cardProps}
            />
          );
        })}
      </Grid>
    </Container>
  );
}
