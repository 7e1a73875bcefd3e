import { useTranslation } from 'react-i18next';

import { AppText, Column, Icon, ListRow, Row } from '../../components/ui';
import { getSubtopic, getTopic } from '../../content';

const OUTCOME_ICONS = {
  correct: { name: 'checkmark-circle', color: 'correct' },
  wrong: { name: 'close-circle-outline', color: 'textMuted' },
};

/** The subtopic of one placement checkpoint, with a mark for each of its items. */
export default function CheckpointRow({ checkpoint: { subtopicId, outcomes } }) {
  const { t } = useTranslation('placement');
  const subtopic = getSubtopic(subtopicId);
  const topic = getTopic(subtopic.topicId);
  const name = t(subtopic.nameKey);
  const score = outcomes.filter((outcome) => outcome === 'correct').length;

  return (
    <ListRow accessible aria-label={`${name}, ${t('result.score', { score, itemCount: outcomes.length })}`}>
      <Column $fill>
        <AppText variant="label">{name}</AppText>
        <AppText variant="caption" color="textMuted">
          {t(topic.nameKey)}
        </AppText>
      </Column>
      <Row $gap="xs">
        {outcomes.map((outcome, index) => (
          <Icon key={index} {...OUTCOME_ICONS[outcome]} size={22} />
        ))}
      </Row>
    </ListRow>
  );
}
