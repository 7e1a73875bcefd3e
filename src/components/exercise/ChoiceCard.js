import Ionicons from '@expo/vector-icons/Ionicons';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';

import Touchable from '../ui/Touchable';

const STATUS_TONES = { selected: 'primary', correct: 'correct', wrong: 'wrong' };
const RESULT_ICONS = { correct: 'checkmark-circle', wrong: 'close-circle' };
const ICON_SIZE = 22;

/** Returns a ChoiceCard's status. correctIndex is undefined until the result is shown. */
export function getChoiceStatus(index, selectedIndex, correctIndex) {
  if (index === correctIndex) return 'correct';
  if (index !== selectedIndex) return 'idle';
  return correctIndex === undefined ? 'selected' : 'wrong';
}

/**
 * A card that the learner picks: an option, a step or a truth value. status is idle, selected,
 * correct or wrong. A tile is a tall card with centered content and its icon in a corner.
 */
export default function ChoiceCard({ label, status, icon, isTile = false, children, ...touchableProps }) {
  const { t } = useTranslation('exercise');
  const theme = useTheme();
  const tone = theme.tones[STATUS_TONES[status]];
  const resultIcon = RESULT_ICONS[status];
  const iconName = resultIcon ?? icon;

  return (
    <Container
      accessibilityRole="radio"
      accessibilityLabel={resultIcon ? t(`choice.${status}`, { label }) : label}
      aria-checked={status === 'selected'}
      $tone={tone}
      $isTile={isTile}
      {...touchableProps}
    >
      <Content>{children}</Content>
      {/* The slot is always present, so that math does not wrap again when an icon appears. */}
      <IconSlot $isTile={isTile}>
        {iconName && <Ionicons name={iconName} size={ICON_SIZE} color={tone?.color ?? theme.colors.textMuted} />}
      </IconSlot>
    </Container>
  );
}

const Container = styled(Touchable)(({ theme, $tone, $isTile }) => {
  const borderWidth = $tone ? 2 : 1;
  return {
    flex: $isTile ? 1 : undefined,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: $isTile ? 84 : 56,
    paddingVertical: theme.spacing.md - borderWidth,
    paddingHorizontal: theme.spacing.lg - borderWidth,
    borderRadius: theme.radii.card,
    borderWidth,
    borderColor: $tone?.color ?? theme.colors.border,
    backgroundColor: $tone?.tint ?? theme.colors.surface,
  };
});

const Content = styled.View({ flex: 1 });

const IconSlot = styled.View(({ theme, $isTile }) =>
  $isTile ? { position: 'absolute', top: theme.spacing.xs, right: theme.spacing.xs } : { width: ICON_SIZE },
);
