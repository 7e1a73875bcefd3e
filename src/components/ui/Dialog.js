import styled, { useTheme } from 'styled-components/native';

import ActionBar from './ActionBar';
import AppModal from './AppModal';
import AppText from './AppText';
import Button from './Button';
import Column from './Column';
import Heading from './Heading';
import IconCircle from './IconCircle';
import ScrollContent from './ScrollContent';

const Panel = styled.View`
  flex-shrink: 1;
  width: 100%;
  max-width: 360px;
  padding: ${({ theme }) => `${theme.spacing.lg}px ${theme.spacing.xs}px ${theme.spacing.xs}px`};
  border-radius: ${({ theme }) => theme.radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** The buttons stay in view while the message scrolls, so they must leave it room. */
const MAX_BUTTON_FONT_SCALE = 1.4;

export default function Dialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  tone = 'primary',
  onConfirm,
  onCancel,
}) {
  const { spacing } = useTheme();
  return (
    <AppModal isVisible={isVisible} placement="center" onClose={onCancel}>
      <Panel aria-modal onAccessibilityEscape={onCancel}>
        <ScrollContent
          alwaysBounceVertical={false}
          persistentScrollbar
          contentContainerStyle={{ paddingBottom: spacing.sm }}
        >
          <Column $gap="sm" $align="center">
            {icon && <IconCircle icon={icon} tone={tone} size={56} />}
            <Heading variant="title" align="center">
              {title}
            </Heading>
            <AppText color="textMuted" align="center">
              {message}
            </AppText>
          </Column>
        </ScrollContent>
        <ActionBar>
          <Button title={confirmLabel} maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE} tone={tone} onPress={onConfirm} />
          <Button
            title={cancelLabel}
            maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
            variant="outline"
            tone="neutral"
            onPress={onCancel}
          />
        </ActionBar>
      </Panel>
    </AppModal>
  );
}
