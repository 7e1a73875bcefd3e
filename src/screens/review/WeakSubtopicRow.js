import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import TopicGlyph from '../../components/topics/TopicGlyph';
import { AppText, Column, ListRow, ProgressBar, Row } from '../../components/ui';
import { getSubtopic, getTopic } from '../../content';
import useIsLargeText from '../../hooks/useIsLargeText';

function getAccuracyTone(accuracy) {
  if (accuracy < 0.5) {
    return 'wrong';
  }
  return accuracy < 0.8 ? 'star' : 'correct';
}

export default function WeakSubtopicRow({ subtopicId, weakness }) {
  const { t } = useTranslation('home');
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { nameKey, topicId } = getSubtopic(subtopicId);
  const accuracy = 1 - weakness;
  const percent = Math.round(accuracy * 100);

  return (
    <ListRow
      label={`${t(nameKey)}, ${t('review.accuracy', { percent })}`}
      onPress={() => navigation.navigate('Topic', { topicId, subtopicId })}
    >
      {!isLargeText && <TopicGlyph topic={getTopic(topicId)} size={44} />}
      <Column $fill $gap="xs">
        <AppText variant="bodyStrong">{t(nameKey)}</AppText>
        <Row>
          <ProgressBar fraction={accuracy} tone={getAccuracyTone(accuracy)} style={{ flex: 1 }} />
          <AppText variant="caption" color="textMuted">
            {t('review.accuracy', { percent })}
          </AppText>
        </Row>
      </Column>
    </ListRow>
  );
}
