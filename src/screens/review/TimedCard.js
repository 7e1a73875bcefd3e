import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Column, IconCircle, ListCard, ListRow } from '../../components/ui';

/** best is the overall timed best, or null. */
export default function TimedCard({ best }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const title = t('review.timed.title');
  const message = best ? t('review.timed.messageWithBest', { best: best.correct }) : t('review.timed.message');

  return (
    <ListCard>
      <ListRow label={title} accessibilityHint={message} onPress={() => navigation.navigate('TimedSetup')}>
        <IconCircle icon="timer-outline" tone="streak" />
        <Column $fill>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="detail" color="textMuted">
            {message}
          </AppText>
        </Column>
      </ListRow>
    </ListCard>
  );
}
