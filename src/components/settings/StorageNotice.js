import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { useStorageStatus } from '../../context';
import { AppText, Button, Column, Icon, Row } from '../ui';

const Banner = styled(Row)`
  padding: ${({ theme, $topInset }) => `${$topInset}px ${theme.spacing.xs}px 0px ${theme.spacing.lg}px`};
  background-color: ${({ theme }) => theme.tones.wrongForm.tint};
`;

/** Shows a banner above children while a read or write has failed. It covers no control and interrupts nothing. */
export default function StorageNotice({ children }) {
  const { t } = useTranslation('home');
  const { failure, retry } = useStorageStatus();
  const insets = useSafeAreaInsets();

  return (
    <Column $fill>
      {failure && (
        <Banner $topInset={insets.top}>
          <Icon name="alert-circle-outline" color="wrongForm" />
          <AppText role="alert" aria-live="polite" variant="detail" color="wrongForm" style={{ flex: 1 }}>
            {t(`storage.${failure}`)}
          </AppText>
          <Button title={t('storage.retry')} variant="text" size="small" tone="wrongForm" onPress={() => retry()} />
        </Banner>
      )}
      <SafeAreaInsetsContext value={failure ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </Column>
  );
}
