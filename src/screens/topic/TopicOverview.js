import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import TopicGlyph from '../../components/topics/TopicGlyph';
import { AppText, Button, Card, Column, Grid, ProgressBar, Row } from '../../components/ui';

/** stars is { earned, maximum }. */
export default function TopicOverview({ topic, stars }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonProps = { variant: 'outline', size: 'small', tone: topic.level, style: { flex: 1 } };

  return (
    <Card>
      <Column $gap="md">
        <Row $gap="md">
          <TopicGlyph topic={topic} />
          <Column $fill $gap="sm">
            <Row $justify="space-between" $wrap $gap="xxs">
              <AppText variant="detail" color="textMuted">
                {t(`levels.${topic.level}`)}
              </AppText>
              <AppText variant="label">{t('starsOutOf', stars)}</AppText>
            </Row>
            <ProgressBar fraction={stars.earned / stars.maximum} tone={topic.level} />
          </Column>
        </Row>
        <Grid minColumnWidth={170} gap="sm">
          <Button
            {...buttonProps}
            title={t('modes.topicReview')}
            icon="shuffle"
            onPress={() => navigation.navigate('Exercise', { kind: 'topicReview', topicId: topic.id })}
          />
          <Button
            {...buttonProps}
            title={t('modes.timed')}
            icon="timer-outline"
            onPress={() => navigation.navigate('TimedSetup', { scopeId: topic.id })}
          />
        </Grid>
      </Column>
    </Card>
  );
}
