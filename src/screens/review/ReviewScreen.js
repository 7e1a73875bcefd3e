import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Heading, HeroCard, ListCard, TabScreen } from '../../components/ui';
import { useProgress } from '../../context';
import { getOverallTimedBest, getWeakestSubtopics } from '../../progress';
import TimedCard from './TimedCard';
import WeakSubtopicRow from './WeakSubtopicRow';

export default function ReviewScreen({ navigation }) {
  const { t } = useTranslation('home');
  const { progress } = useProgress();
  const weakestSubtopics = getWeakestSubtopics(progress);
  const timedCard = <TimedCard best={getOverallTimedBest(progress)} />;

  if (weakestSubtopics.length === 0) {
    return (
      <TabScreen title={t('review.title')}>
        <EmptyState icon="shuffle" title={t('review.empty.title')} message={t('review.empty.message')}>
          <Button
            title={t('exploreMap')}
            style={{ minWidth: 200 }}
            icon="map-outline"
            onPress={() => navigation.navigate('Map')}
          />
        </EmptyState>
        {timedCard}
      </TabScreen>
    );
  }
  return (
    <TabScreen title={t('review.title')}>
      <HeroCard
        icon="shuffle"
        title={t('common:modes.mixedReview')}
        message={t('review.mixedMessage')}
        actionTitle={t('common:start')}
        onAction={() => navigation.navigate('Exercise', { kind: 'mixedReview' })}
      />
      {timedCard}
      <Heading>{t('review.weakest')}</Heading>
      <ListCard>
        {weakestSubtopics.map(({ subtopicId, weakness }) => (
          <WeakSubtopicRow key={subtopicId} subtopicId={subtopicId} weakness={weakness} />
        ))}
      </ListCard>
    </TabScreen>
  );
}
