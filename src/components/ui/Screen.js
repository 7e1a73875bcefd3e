import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

const Background = styled.View`
  flex: 1;
  align-items: center;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Content = styled.View`
  flex: 1;
  width: 100%;
  max-width: ${({ theme }) => theme.sizes.maxContentWidth}px;
`;

/**
 * The background, safe area and maximum width of a screen, with no margin of its own.
 * edges lists the vertical insets to apply; omit 'bottom' where a tab bar or a panel covers that inset.
 */
export default function Screen({ edges = ['top', 'bottom'], children }) {
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <Background style={insetStyle}>
      <Content>{children}</Content>
    </Background>
  );
}
