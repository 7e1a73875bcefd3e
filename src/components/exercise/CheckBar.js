import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar, Button } from '../ui';

/** The Check button of the items that have no keypad. */
export default function CheckBar({ disabled, onCheck }) {
  const { t } = useTranslation('exercise');
  const insets = useSafeAreaInsets();
  return (
    <ActionBar style={{ marginBottom: insets.bottom }}>
      <Button title={t('actions.check')} disabled={disabled} onPress={onCheck} />
    </ActionBar>
  );
}
