import { useTranslation } from 'react-i18next';

import { getSubtopic } from '../../content';
import { AppText, Button, Sheet } from '../ui';
import RuleText from './RuleText';

export default function RuleSheet({ isVisible, subtopicId, onClose }) {
  const { t } = useTranslation('exercise');
  return (
    <Sheet
      isVisible={isVisible}
      title={t('header.rule')}
      footer={<Button title={t('actions.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <AppText variant="heading">{t(getSubtopic(subtopicId).nameKey)}</AppText>
      <RuleText subtopicId={subtopicId} />
    </Sheet>
  );
}
