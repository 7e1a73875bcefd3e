import styled from 'styled-components/native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const Badge = styled.View`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding: ${({ theme }) => `${theme.spacing.xs}px ${theme.spacing.md}px`};
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme, $tone, $variant }) =>
    ({ soft: theme.tones[$tone].tint, solid: theme.tones[$tone].color, surface: theme.colors.surface })[$variant]};
`;

const Target = styled(Touchable)`
  justify-content: center;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
`;

/** variant is soft, solid or surface. children replace the label's text, and spokenLabel its accessible name. */
export default function Pill({
  label,
  spokenLabel = label,
  tone = 'primary',
  variant = 'soft',
  icon,
  children,
  onPress,
  ...containerProps
}) {
  const contentColor = variant === 'solid' ? 'textInverse' : tone;
  const content = (
    <>
      {icon && <Icon name={icon} size={15} color={contentColor} />}
      {children ?? (
        <AppText variant="label" color={contentColor} maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      )}
    </>
  );

  if (!onPress) {
    return (
      <Badge accessible aria-label={spokenLabel} $tone={tone} $variant={variant} {...containerProps}>
        {content}
      </Badge>
    );
  }
  return (
    <Target label={spokenLabel} onPress={onPress} {...containerProps}>
      <Badge $tone={tone} $variant={variant}>
        {content}
      </Badge>
    </Target>
  );
}
