import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import useIsLargeText from '../../hooks/useIsLargeText';
import useSheet from '../../hooks/useSheet';
import { Button, IconButton, Sheet } from '../ui';
import PromptCard from './PromptCard';

const Viewport = styled.View`
  flex-shrink: 1;
`;

const ExpandButton = styled(IconButton)`
  position: absolute;
  right: ${({ theme }) => theme.spacing.xs}px;
  bottom: 0px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => theme.tones.primary.tint};
`;

/**
 * A prompt that gives way to the answer field. When it does not fit, it calls onOverflow, scrolls and can open at
 * full size in a sheet.
 */
export default function ScrollingPrompt({ item, isDense, onOverflow }) {
  const { t } = useTranslation('exercise');
  const { spacing } = useTheme();
  const isLargeText = useIsLargeText();
  const sheet = useSheet();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // A prompt that loses only the card's padding is still fully readable.
  const isClipped = contentHeight - viewportHeight > (isDense ? spacing.sm : spacing.lg) + spacing.xs;
  const needsFullSize = isDense && (isLargeText || item.figure?.type === 'graph');

  const reportOverflow = useEffectEvent(onOverflow);
  useEffect(() => {
    if (isClipped) reportOverflow();
  }, [isClipped, viewportHeight]);

  return (
    <Viewport>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(width, height) => setContentHeight(height)}
      >
        <PromptCard item={item} density={isDense ? 'dense' : 'regular'} />
      </ScrollView>
      {(isClipped || needsFullSize) && (
        <ExpandButton icon="expand-outline" color="primary" label={t('prompt.expand')} onPress={() => sheet.open()} />
      )}
      <Sheet
        isVisible={sheet.isVisible}
        title={t('prompt.title')}
        footer={<Button title={t('actions.done')} onPress={sheet.close} />}
        onClose={sheet.close}
      >
        <PromptCard item={item} density="regular" />
      </Sheet>
    </Viewport>
  );
}
