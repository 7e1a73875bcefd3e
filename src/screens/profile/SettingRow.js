import styled from 'styled-components/native';

import { AppText, Icon, Row } from '../../components/ui';

const Container = styled(Row)`
  align-content: center;
  min-height: ${({ theme }) => theme.sizes.button}px;
  padding: ${({ theme }) => theme.spacing.sm}px 0px;
`;

/** The control in children wraps below the title when both do not fit on one line. */
export default function SettingRow({ icon, title, children }) {
  return (
    <Container $justify="flex-end" $wrap>
      <Row $gap="md" style={{ flexGrow: 1 }}>
        <Icon name={icon} color="primary" />
        <AppText>{title}</AppText>
      </Row>
      {children}
    </Container>
  );
}
