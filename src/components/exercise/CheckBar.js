import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { Button } from '../ui';

const Bar = styled.View`
  padding: ${({ theme: { spacing }, $bottomInset }) => `${spacing.sm}px ${spacing.lg}px ${spacing.lg + $bottomInset}px`};
`;

/** The Check button of the items that have no keypad. */
export default function CheckBar({ disabled, onCheck }) {
  const { t } = useTranslation('exercise');
  const insets = useSafeAreaInsets();
  return (
    <Bar $bottomInset={insets.bottom}>
      <Button title={t('actions.check')} disabled={disabled} onPress={onCheck} />
    </Bar>
  );
}
