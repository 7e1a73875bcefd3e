import { Children } from 'react';
import { useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

const Container = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  margin: ${({ $gap }) => -$gap / 2}px;
`;

const Cell = styled.View`
  flex-direction: row;
  width: ${({ $columnCount }) => Math.floor(10000 / $columnCount) / 100}%;
  padding: ${({ $gap }) => $gap / 2}px;
`;

/** Equal columns, one for each minColumnWidth of the window. Larger text widens the columns. Children need flex: 1. */
export default function Grid({ minColumnWidth, maxColumnCount = 2, gap = 'md', children }) {
  const { sizes, spacing } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor(Math.min(width, sizes.maxContentWidth) / (minColumnWidth * fontScale));
  const columnCount = Math.max(1, Math.min(fittingColumnCount, maxColumnCount));

  return (
    <Container $gap={spacing[gap]}>
      {Children.map(children, (child) => (
        <Cell $columnCount={columnCount} $gap={spacing[gap]}>
          {child}
        </Cell>
      ))}
    </Container>
  );
}
