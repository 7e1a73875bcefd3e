import styled from 'styled-components/native';

import Touchable from './Touchable';

const Surface = styled.View`
  padding: ${({ theme }) => theme.spacing.lg}px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
  box-shadow: ${({ theme }) => theme.shadows.card};
`;

/** With onPress the whole card is a button, and label is required. */
export default function Card(props) {
  return <Surface as={props.onPress && Touchable} {...props} />;
}
