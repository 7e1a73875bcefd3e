import styled from 'styled-components/native';

import Icon from './Icon';
import Touchable from './Touchable';

const Container = styled(Touchable)`
  align-items: center;
  justify-content: center;
  width: ${({ theme }) => theme.sizes.touchTarget}px;
  height: ${({ theme }) => theme.sizes.touchTarget}px;
`;

export default function IconButton({ icon, color = 'textMuted', ...touchableProps }) {
  return (
    <Container {...touchableProps}>
      <Icon name={icon} size={24} color={color} />
    </Container>
  );
}
