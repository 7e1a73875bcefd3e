import styled, { useTheme } from 'styled-components/native';

import Touchable from './Touchable';

const Surface = styled.View`
  padding: ${({ theme }) => theme.spacing.lg}px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** With onPress the whole card is a button, and label is required. */
export default function Card({ style, ...props }) {
  const { shadows } = useTheme();
  // styled-components converts box-shadow to the iOS-only shadow props; the boxShadow style also draws on Android.
  return <Surface as={props.onPress && Touchable} style={[{ boxShadow: shadows.card }, style]} {...props} />;
}
