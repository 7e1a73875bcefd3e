import { Children, Fragment } from 'react';
import styled from 'styled-components/native';

import Card from './Card';
import Divider from './Divider';

const Container = styled(Card)`
  padding-top: 0px;
  padding-bottom: 0px;
`;

/** A card whose children are rows with dividers between them. */
export default function ListCard({ children }) {
  return (
    <Container>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Container>
  );
}
