import styled from 'styled-components/native';

/** The buttons that stay below a screen's scrolling content. */
const ActionBar = styled.View`
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ theme: { spacing } }) => `${spacing.sm}px ${spacing.lg}px ${spacing.lg}px`};
`;

export default ActionBar;
