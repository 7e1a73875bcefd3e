import { useTranslation } from 'react-i18next';

import { AppText, Card, Column, Heading, IconCircle, Row } from '../../components/ui';
import ActivityChart from './ActivityChart';

export default function ActivityCard({ days }) {
  const { t } = useTranslation('profile');
  const exerciseCount = days.reduce((sum, { count }) => sum + count, 0);

  return (
    <Card>
      <Column $gap="sm">
        <Row $justify="space-between" $wrap>
          <Heading>{t('activity.title')}</Heading>
          <AppText variant="detail" color="textMuted">
            {t('activity.exerciseCount', { count: exerciseCount })}
          </AppText>
        </Row>
        {exerciseCount > 0 ? (
          <ActivityChart days={days} />
        ) : (
          <Row $gap="md">
            <IconCircle icon="bar-chart-outline" />
            <AppText variant="detail" color="textMuted">
              {t('activity.empty')}
            </AppText>
          </Row>
        )}
      </Column>
    </Card>
  );
}
