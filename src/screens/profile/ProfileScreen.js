import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { AppText, Heading, TabScreen } from '../../components/ui';
import { useProgress } from '../../context';
import { getWeekActivity } from '../../progress';
import ActivityCard from './ActivityCard';
import PlacementCard from './PlacementCard';
import SettingsCard from './SettingsCard';
import StatisticGrid from './StatisticGrid';
import TimedBestList from './TimedBestList';

export default function ProfileScreen() {
  const { t } = useTranslation('profile');
  const { progress, today } = useProgress();
  const timedBests = Object.values(progress.timedBests).sort((first, second) => second.correct - first.correct);

  return (
    <TabScreen title={t('title')}>
      <StatisticGrid />
      <ActivityCard days={getWeekActivity(progress, today)} />
      <Heading>{t('placement.title')}</Heading>
      <PlacementCard result={progress.placementResult} />
      {timedBests.length > 0 && (
        <>
          <Heading>{t('timedBests.title')}</Heading>
          <TimedBestList bests={timedBests} />
        </>
      )}
      <Heading>{t('settings.title')}</Heading>
      <SettingsCard />
      <AppText variant="caption" color="textMuted" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </AppText>
    </TabScreen>
  );
}
