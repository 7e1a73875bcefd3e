import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScrollContent } from '../../components/ui';

export default function ErrorScreen({ onRecover }) {
  const { t } = useTranslation('home');
  return (
    <Screen>
      <ScrollContent>
        <EmptyState icon="construct-outline" tone="wrongForm" title={t('error.title')} message={t('error.message')} />
        <Button title={t('common:backToMap')} onPress={onRecover} />
      </ScrollContent>
    </Screen>
  );
}
