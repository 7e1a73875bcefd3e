import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import TopicGlyph from '../../components/topics/TopicGlyph';
import { AppText, Card, Column, Icon, ProgressBar, Row } from '../../components/ui';

const Container = styled(Card)`
  flex: 1;
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ theme }) => theme.spacing.md - 2}px;
  border-width: 2px;
  border-color: ${({ theme, $borderTone }) => ($borderTone ? theme.tones[$borderTone].color : theme.colors.surface)};
`;

const Name = styled(AppText)`
  flex-grow: 1;
  min-height: ${({ theme }) => 2 * theme.typography.bodyStrong.lineHeight}px;
`;

const Recommendation = styled(Column)`
  padding: ${({ theme }) => theme.spacing.sm}px;
  border-radius: ${({ theme }) => theme.radii.key}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].tint};
`;

/** stars is { earned, maximum }. recommendedSubtopic, when given, highlights the card and opens with the topic. */
export default function TopicCard({ topic, stars, recommendedSubtopic, ref }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const name = t(topic.nameKey);
  const labelParts = [name, t('common:starsOutOf', stars)];
  if (recommendedSubtopic) {
    labelParts.push(`${t('startHere')}: ${t(recommendedSubtopic.nameKey)}`);
  }

  return (
    <Container
      ref={ref}
      label={labelParts.join(', ')}
      onPress={() => navigation.navigate('Topic', { topicId: topic.id, subtopicId: recommendedSubtopic?.id })}
      $borderTone={recommendedSubtopic && topic.level}
    >
      <Row $justify="space-between" $gap="xs">
        <TopicGlyph topic={topic} />
        <Row $gap="xs">
          <Icon
            name={stars.earned > 0 ? 'star' : 'star-outline'}
            color={stars.earned > 0 ? 'star' : 'textMuted'}
            size={15}
          />
          <AppText variant="label" color="textMuted">{`${stars.earned}/${stars.maximum}`}</AppText>
        </Row>
      </Row>
      <Name variant="bodyStrong">{name}</Name>
      {recommendedSubtopic && (
        <Recommendation $tone={topic.level}>
          <AppText variant="captionStrong" color={topic.level}>
            {t('startHere')}
          </AppText>
          <AppText variant="caption">{t(recommendedSubtopic.nameKey)}</AppText>
        </Recommendation>
      )}
      <ProgressBar
        fraction={stars.earned / stars.maximum}
        tone={stars.earned === stars.maximum ? 'star' : topic.level}
      />
    </Container>
  );
}
