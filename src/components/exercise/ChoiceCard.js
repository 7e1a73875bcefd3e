import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';

import { Column, Icon, Touchable } from '../ui';

export const STATUS_TONES = { selected: 'primary', correct: 'correct', wrong: 'wrong' };
const RESULT_ICONS = { correct: 'checkmark-circle', wrong: 'close-circle' };
const ICON_SIZE = 22;

// The padding gives back what a thicker border takes, so that a selection moves nothing.
const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.md}px;
  min-height: ${({ $isTile }) => ($isTile ? 84 : 56)}px;
  padding: ${({ theme, $borderWidth }) => theme.spacing.md - $borderWidth}px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  border-width: ${({ $borderWidth }) => $borderWidth}px;
  border-color: ${({ theme, $tone }) => $tone?.color ?? theme.colors.border};
  background-color: ${({ theme, $tone }) => $tone?.tint ?? theme.colors.surface};
  ${({ $isTile }) => $isTile && 'flex: 1;'}
`;

// The slot keeps its width while empty, so that math does not wrap again when an icon appears.
const IconSlot = styled.View`
  width: ${ICON_SIZE}px;
  ${({ $isTile }) => $isTile && 'position: absolute; top: 4px; right: 4px;'}
`;

/** Returns a ChoiceCard's status. correctIndex is undefined until the result is shown. */
export function getChoiceStatus(index, selectedIndex, correctIndex) {
  if (index === correctIndex) return 'correct';
  if (index !== selectedIndex) return 'idle';
  return correctIndex === undefined ? 'selected' : 'wrong';
}

/**
 * A card that the learner picks: an option, a step or a truth value. status is idle, selected,
 * correct or wrong. icon replaces the result's icon. A tile is tall and has its icon in a corner.
 */
export default function ChoiceCard({ label, status, icon, leading, isTile = false, children, ...touchableProps }) {
  const { t } = useTranslation('exercise');
  const { tones } = useTheme();
  const toneName = STATUS_TONES[status];
  const iconName = icon ?? RESULT_ICONS[status];

  return (
    <Container
      role="radio"
      label={status in RESULT_ICONS ? t(`choice.${status}`, { label }) : label}
      aria-checked={status === 'selected'}
      $tone={tones[toneName]}
      $borderWidth={toneName ? 2 : 1}
      $isTile={isTile}
      {...touchableProps}
    >
      {leading}
      <Column $fill $gap="xs">
        {children}
      </Column>
      <IconSlot $isTile={isTile}>
        {iconName && <Icon name={iconName} size={ICON_SIZE} color={toneName ?? 'textMuted'} />}
      </IconSlot>
    </Container>
  );
}
