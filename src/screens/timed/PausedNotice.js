import { useTranslation } from 'react-i18next';

import { ActionBar, Button, EmptyState, ScrollContent } from '../../components/ui';

/** Replaces the item while the run is paused, so that a pause gives no extra time to solve it. */
export default function PausedNotice({ onResume }) {
  const { t } = useTranslation('timed');
  return (
    <>
      <ScrollContent alwaysBounceVertical={false}>
        <EmptyState icon="pause" title={t('paused.title')} message={t('paused.message')} />
      </ScrollContent>
      <ActionBar>
        <Button title={t('paused.resume')} icon="play" onPress={onResume} />
      </ActionBar>
    </>
  );
}
