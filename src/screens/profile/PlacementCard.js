import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import TopicGlyph from '../../components/topics/TopicGlyph';
import { AppText, Column, ListCard, ListRow } from '../../components/ui';
import { getSubtopic, getTopic } from '../../content';
import useIsLargeText from '../../hooks/useIsLargeText';
import ActionRow from './ActionRow';

/** result is the PlacementResult, or null before the test is taken. */
export default function PlacementCard({ result }) {
  const { t } = useTranslation('profile');
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const openPlacement = () => navigation.navigate('Placement');

  if (!result) {
    return (
      <ListCard>
        <ListRow>
          <AppText variant="detail" color="textMuted">
            {t('placement.invitation')}
          </AppText>
        </ListRow>
        <ActionRow icon="compass-outline" title={t('home:takePlacement')} onPress={openPlacement} />
      </ListCard>
    );
  }

  const subtopic = getSubtopic(result.recommendedSubtopicId);
  const topic = getTopic(subtopic.topicId);
  const caption = t('placement.recommended', { level: t(`common:levels.${topic.level}`) });
  return (
    <ListCard>
      <ListRow
        label={`${caption}: ${t(subtopic.nameKey)}`}
        onPress={() => navigation.navigate('Topic', { topicId: topic.id, subtopicId: subtopic.id })}
      >
        {!isLargeText && <TopicGlyph topic={topic} size={44} />}
        <Column $fill>
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
          <AppText variant="bodyStrong">{t(subtopic.nameKey)}</AppText>
        </Column>
      </ListRow>
      <ActionRow icon="compass-outline" title={t('placement.retake')} onPress={openPlacement} />
    </ListCard>
  );
}
