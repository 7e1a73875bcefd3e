import { useTranslation } from 'react-i18next';

import { Grid, StatCard } from '../../components/ui';
import { useProgress } from '../../context';
import { getCurrentStreak, getOverallTimedBest, getTotalStars, PLACEMENT_REQUESTS } from '../../progress';

const NO_VALUE = '–';

export default function StatisticGrid() {
  const { t } = useTranslation('profile');
  const { progress, today } = useProgress();
  const { streak, placementResult } = progress;
  const stars = getTotalStars(progress);

  return (
    <Grid minColumnWidth={160}>
      <StatCard icon="star" tone="reward" value={stars.earned} label={t('statistics.stars', stars)} />
      <StatCard
        icon="flame"
        tone="streak"
        value={getCurrentStreak(streak, today)}
        label={t('statistics.streak', { best: streak.best })}
      />
      <StatCard
        icon="trophy"
        tone="university"
        value={getOverallTimedBest(progress)?.correct ?? NO_VALUE}
        label={t('statistics.timed')}
      />
      <StatCard
        icon="compass"
        tone="basic"
        value={placementResult ? `${placementResult.score}/${PLACEMENT_REQUESTS.length}` : NO_VALUE}
        label={t('statistics.placement')}
      />
    </Grid>
  );
}
