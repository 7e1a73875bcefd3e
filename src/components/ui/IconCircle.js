import styled from 'styled-components/native';

import Icon from './Icon';

const Circle = styled.View`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].tint};
`;

/** A decorative tinted circle around an icon or children. */
export default function IconCircle({ icon, tone = 'primary', size = 44, children, style }) {
  return (
    <Circle aria-hidden $tone={tone} $size={size} style={style}>
      {children ?? <Icon name={icon} size={Math.round(size / 2)} color={tone} />}
    </Circle>
  );
}
