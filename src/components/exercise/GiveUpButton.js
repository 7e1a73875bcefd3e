import { useTranslation } from 'react-i18next';

import { Button } from '../ui';

export default function GiveUpButton({ onPress }) {
  const { t } = useTranslation('exercise');
  return (
    <Button title={t('actions.giveUp')} variant="text" size="small" maxFontSizeMultiplier={1.3} onPress={onPress} />
  );
}
