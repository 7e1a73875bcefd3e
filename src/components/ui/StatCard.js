import styled from 'styled-components/native';

import AppText from './AppText';
import Card from './Card';
import Column from './Column';
import IconCircle from './IconCircle';

const Container = styled(Card)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ theme }) => theme.spacing.md}px;
`;

/** Shares the width of its row with its siblings. */
export default function StatCard({ icon, tone, value, label, style }) {
  return (
    <Container accessible aria-label={`${value} ${label}`} style={style}>
      <IconCircle icon={icon} tone={tone} size={40} />
      <Column $fill>
        <AppText variant="title">{value}</AppText>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      </Column>
    </Container>
  );
}
