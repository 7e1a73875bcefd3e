import styled from 'styled-components/native';

import Icon from './Icon';
import Touchable from './Touchable';

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.md}px;
  min-height: ${({ theme }) => theme.sizes.button}px;
  padding: ${({ theme }) => theme.spacing.md}px 0px;
`;

/** A row of a ListCard. With onPress it is a button that ends in trailingIcon, and label is required. */
export default function ListRow({ children, trailingIcon = 'chevron-forward', ...props }) {
  return (
    <Container as={props.onPress && Touchable} {...props}>
      {children}
      {props.onPress && trailingIcon && <Icon name={trailingIcon} size={18} color="textMuted" />}
    </Container>
  );
}
