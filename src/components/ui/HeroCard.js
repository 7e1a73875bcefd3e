import styled from 'styled-components/native';

import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import Column from './Column';
import Heading from './Heading';
import Icon from './Icon';
import IconCircle from './IconCircle';
import Row from './Row';

const Container = styled(Card)`
  gap: ${({ theme }) => theme.spacing.lg}px;
  background-color: ${({ theme }) => theme.colors.primary};
`;

const Emblem = styled(IconCircle)`
  background-color: ${({ theme }) => theme.colors.overlayLight};
`;

/** A filled card that holds the main action of a tab. */
export default function HeroCard({ icon, title, message, actionTitle, onAction }) {
  return (
    <Container>
      <Row $gap="md">
        <Emblem size={48}>
          <Icon name={icon} size={24} color="textInverse" />
        </Emblem>
        <Column $fill>
          <Heading variant="title" color="textInverse">
            {title}
          </Heading>
          <AppText variant="detail" color="textInverse">
            {message}
          </AppText>
        </Column>
      </Row>
      <Button title={actionTitle} variant="outline" onPress={onAction} />
    </Container>
  );
}
