import styled, { useTheme } from 'styled-components/native';

import { Touchable } from '../ui';

/** Half the gap between keys. It is part of the touch target, so the grid has no dead space. */
export const KEY_INSET = 3;

const Target = styled(Touchable)`
  flex: 1;
  padding: ${KEY_INSET}px;
`;

const Cap = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.key}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

/** The touch target and cap of a key. color is a colors key. */
export default function KeyFrame({ color, children, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Target {...touchableProps}>
      <Cap $color={color} style={{ boxShadow: `0 1px 0 ${colors.border}` }}>
        {children}
      </Cap>
    </Target>
  );
}
