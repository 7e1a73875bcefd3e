import styled from 'styled-components/native';

/** A horizontal, vertically centered container. $gap is a spacing key. */
const Row = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: ${({ $justify = 'flex-start' }) => $justify};
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  gap: ${({ theme, $gap = 'sm' }) => theme.spacing[$gap]}px;
`;

export default Row;
