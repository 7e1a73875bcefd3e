import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, ScrollContent } from '../../components/ui';
import { getTopic, getTopicSubtopics } from '../../content';
import { useProgress } from '../../context';
import { getSubtopicStars, getTopicStars, MAX_STARS } from '../../progress';
import SubtopicCard from './SubtopicCard';
import TopicOverview from './TopicOverview';
import useExpandedSubtopic from './useExpandedSubtopic';

export default function TopicScreen({ route }) {
  const { topicId } = route.params;
  const { t } = useTranslation();
  const { progress } = useProgress();
  const topic = getTopic(topicId);
  const subtopics = getTopicSubtopics(topicId);
  const firstIncompleteId = subtopics.find(({ id }) => getSubtopicStars(progress, id) < MAX_STARS)?.id;
  const { expandedId, toggleSubtopic, handleCardLayout, scrollViewProps } = useExpandedSubtopic(
    route.params,
    firstIncompleteId,
  );

  return (
    <Screen>
      <ScreenHeader title={t(topic.nameKey)} />
      <ScrollContent {...scrollViewProps}>
        <TopicOverview topic={topic} stars={getTopicStars(progress, topicId)} />
        {subtopics.map((subtopic) => (
          <SubtopicCard
            key={subtopic.id}
            subtopic={subtopic}
            tone={topic.level}
            starCount={getSubtopicStars(progress, subtopic.id)}
            isExpanded={subtopic.id === expandedId}
            onToggle={() => toggleSubtopic(subtopic.id)}
            onLayout={(event) => handleCardLayout(subtopic.id, event.nativeEvent.layout)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
