import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { getSubtopic } from '../../content';
import { AppText, Column, Icon, Pill, Row } from '../ui';

const Box = styled(Row)`
  padding: ${({ theme }) => theme.spacing.md}px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** The stuck suggestion inside the feedback. A prerequisite is only named here; the summary opens it. */
export default function StuckNotice({ suggestion, onOpenRule }) {
  const { t } = useTranslation('exercise');
  const isRule = suggestion.type === 'rule';

  return (
    <Box $gap="md">
      {!isRule && <Icon name="trail-sign-outline" size={22} color="primary" />}
      <Column $fill>
        <AppText variant="label">{t('stuck.title')}</AppText>
        <AppText variant="detail" color="textMuted">
          {t(`stuck.${suggestion.type}`, { name: t(getSubtopic(suggestion.subtopicId).nameKey) })}
        </AppText>
      </Column>
      {isRule && (
        <Pill icon="bulb-outline" label={t('header.rule')} spokenLabel={t('stuck.readRule')} onPress={onOpenRule} />
      )}
    </Box>
  );
}
