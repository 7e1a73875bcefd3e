import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText, Button, Column, Grid, Icon, Touchable } from '../../components/ui';

const MODE_ICONS = { order: 'swap-vertical', error: 'search', truefalse: 'checkmark-done', concept: 'bulb-outline' };

const ModeButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.sm}px;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  padding: ${({ theme }) => `${theme.spacing.xs}px ${theme.spacing.md}px`};
  border-radius: ${({ theme }) => theme.radii.key}px;
  background-color: ${({ theme }) => theme.tones.neutral.tint};
`;

export default function ModeButtons({ subtopic, tone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startSession = (kind) => navigation.navigate('Exercise', { kind, subtopicId: subtopic.id });

  return (
    <Column $gap="sm">
      <Button title={t('modes.practice')} icon="play" tone={tone} onPress={() => startSession('practice')} />
      <Grid minColumnWidth={160} gap="sm">
        {subtopic.allowedModes
          .filter((mode) => mode !== 'practice')
          .map((mode) => (
            <ModeButton key={mode} label={t(`modes.${mode}`)} onPress={() => startSession(mode)}>
              <Icon name={MODE_ICONS[mode]} size={18} color={tone} />
              <AppText variant="label">{t(`modes.${mode}`)}</AppText>
            </ModeButton>
          ))}
      </Grid>
    </Column>
  );
}
