import styled from 'styled-components/native';

import AppText from './AppText';
import Heading from './Heading';
import IconCircle from './IconCircle';

const Container = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: ${({ theme }) => `${theme.spacing.xl}px ${theme.spacing.sm}px`};
`;

/** children hold the action that resolves the state. */
export default function EmptyState({ icon, tone, title, message, children }) {
  return (
    <Container>
      <IconCircle icon={icon} tone={tone} size={80} />
      <Heading variant="title" align="center">
        {title}
      </Heading>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      {children}
    </Container>
  );
}
