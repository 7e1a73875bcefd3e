import styled from 'styled-components/native';

/** A vertical container. $gap is a spacing key; $fill takes the free space of the parent. */
const Column = styled.View`
  gap: ${({ theme, $gap }) => ($gap ? theme.spacing[$gap] : 0)}px;
  align-items: ${({ $align = 'stretch' }) => $align};
  ${({ $fill }) => $fill && 'flex: 1;'}
`;

export default Column;
