import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import AppModal from './AppModal';
import Heading from './Heading';
import IconButton from './IconButton';
import Row from './Row';
import ScrollContent from './ScrollContent';

const Panel = styled.View`
  flex-shrink: 1;
  width: 100%;
  max-width: ${({ theme }) => theme.sizes.maxContentWidth}px;
  padding-bottom: ${({ $bottomInset }) => $bottomInset}px;
  border-top-left-radius: ${({ theme }) => theme.radii.sheet}px;
  border-top-right-radius: ${({ theme }) => theme.radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Header = styled(Row)`
  justify-content: space-between;
  padding: ${({ theme: { spacing } }) => `${spacing.md}px ${spacing.xs}px 0px ${spacing.lg}px`};
`;

const Footer = styled.View`
  padding: ${({ theme: { spacing } }) => `${spacing.xs}px ${spacing.lg}px ${spacing.lg}px`};
`;

/** A bottom sheet whose children scroll between the title and the footer. */
export default function Sheet({ isVisible, title, onClose, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <AppModal isVisible={isVisible} placement="bottom" onClose={onClose}>
      <Panel aria-modal onAccessibilityEscape={onClose} $bottomInset={insets.bottom}>
        <Header>
          <Heading variant="title">{title}</Heading>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </Header>
        <ScrollContent alwaysBounceVertical={false}>{children}</ScrollContent>
        {footer && <Footer>{footer}</Footer>}
      </Panel>
    </AppModal>
  );
}
