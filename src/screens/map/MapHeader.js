import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Column, Heading, HeroCard, Pill, Row } from '../../components/ui';
import { useProgress } from '../../context';
import { getCurrentStreak, getSuggestedSubtopics, getTotalStars } from '../../progress';
import SuggestionStrip from './SuggestionStrip';

const Container = styled(Column)`
  padding: ${({ theme: { spacing } }) => `${spacing.lg}px ${spacing.lg}px ${spacing.xs}px`};
`;

export default function MapHeader({ onLayout }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { progress, today } = useProgress();
  const streak = getCurrentStreak(progress.streak, today);
  const days = t('common:dayCount', { count: streak });
  const stars = getTotalStars(progress);
  const suggestions = getSuggestedSubtopics(progress);
  const milestone = stars.earned === stars.maximum ? 'complete' : 'allStarted';

  return (
    <Container $gap="md" onLayout={onLayout}>
      <Row $justify="space-between" $wrap>
        <Heading variant="display">{t('map.title')}</Heading>
        <Row>
          <Pill
            icon="flame"
            tone={streak > 0 ? 'streak' : 'neutral'}
            label={days}
            spokenLabel={t('map.streak', { days })}
          />
          <Pill
            icon="star"
            tone={stars.earned > 0 ? 'reward' : 'neutral'}
            label={String(stars.earned)}
            spokenLabel={t('common:starsOutOf', stars)}
          />
        </Row>
      </Row>
      {suggestions.length > 0 ? (
        <SuggestionStrip suggestions={suggestions} />
      ) : (
        <HeroCard
          icon="trophy"
          title={t(`map.${milestone}.title`)}
          message={t(`map.${milestone}.message`)}
          actionTitle={t('map.openReview')}
          onAction={() => navigation.navigate('Review')}
        />
      )}
    </Container>
  );
}
