import styled, { useTheme } from 'styled-components/native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.spacing.sm}px;
  min-height: ${({ theme, $isSmall }) => ($isSmall ? theme.sizes.touchTarget : theme.sizes.button)}px;
  padding: ${({ theme }) => `${theme.spacing.xs}px ${theme.spacing.md}px`};
  border-radius: ${({ theme }) => theme.radii.card}px;
  border-width: 1px;
  border-color: ${({ $borderColor }) => $borderColor};
  background-color: ${({ $backgroundColor }) => $backgroundColor};
`;

/** variant is solid, outline, soft or text; size is large or small; label defaults to title. */
export default function Button({
  title,
  label = title,
  variant = 'solid',
  tone = 'primary',
  size = 'large',
  icon,
  disabled = false,
  maxFontSizeMultiplier,
  ...touchableProps
}) {
  const { colors, tones } = useTheme();
  const backgroundColor = {
    solid: tones[tone].color,
    outline: colors.surface,
    soft: tones[tone].tint,
    text: colors.transparent,
  }[variant];
  const contentColor = variant === 'solid' ? 'textInverse' : tone;
  const isSmall = size === 'small';

  return (
    <Container
      label={label}
      disabled={disabled}
      isDimmed={disabled}
      $isSmall={isSmall}
      $backgroundColor={backgroundColor}
      $borderColor={variant === 'outline' ? colors.border : colors.transparent}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText
        variant={isSmall ? 'label' : 'heading'}
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {title}
      </AppText>
    </Container>
  );
}
