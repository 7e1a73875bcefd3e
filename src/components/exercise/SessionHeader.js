import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import ProgressSegment from './ProgressSegment';

/**
 * The close button, one segment per item and the count. results holds the result (correct, wrong or
 * wrongForm) of each ended item; an item up to itemIndex that has no result is blue.
 */
export default function SessionHeader({ itemIndex, itemCount, results = [], closeLabel, onClose }) {
  const { t } = useTranslation('exercise');
  const number = itemIndex + 1;
  const tones = Array.from({ length: itemCount }, (_, index) =>
    index <= itemIndex ? (results[index] ?? 'primary') : undefined,
  );

  return (
    <Row>
      <IconButton icon="close" label={closeLabel ?? t('header.close')} onPress={onClose} />
      <Progress
        accessible
        accessibilityRole="progressbar"
        accessibilityLabel={t('header.progress', { number, itemCount })}
      >
        <Segments>
          {tones.map((tone, index) => (
            <ProgressSegment key={index} tone={tone} />
          ))}
        </Segments>
        <AppText variant="label" maxFontSizeMultiplier={1.5}>{`${number}/${itemCount}`}</AppText>
      </Progress>
    </Row>
  );
}

const Row = styled.View(({ theme }) => ({
  flexDirection: 'row',
  alignItems: 'center',
  gap: theme.spacing.xs,
  paddingLeft: theme.spacing.xs,
  paddingRight: theme.spacing.lg,
}));

const Progress = styled.View(({ theme }) => ({
  flex: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: theme.spacing.md,
}));

const Segments = styled.View({ flex: 1, flexDirection: 'row', gap: 3 });
