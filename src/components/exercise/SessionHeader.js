import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText, IconButton, Row } from '../ui';
import ProgressSegment from './ProgressSegment';

const Bar = styled(Row)`
  padding-left: ${({ theme }) => theme.spacing.xs}px;
  padding-right: ${({ theme, $hasAction }) => ($hasAction ? theme.spacing.xs : theme.spacing.lg)}px;
`;

const FillingRow = styled(Row)`
  flex: 1;
`;

/**
 * The close button, one segment per item, the count and an optional action. tones holds the tone
 * of each ended item's result; an item up to itemIndex that has none is blue.
 */
export default function SessionHeader({ itemIndex, itemCount, tones = [], closeLabel, action, onClose }) {
  const { t } = useTranslation('exercise');
  const number = itemIndex + 1;
  const segmentTones = Array.from({ length: itemCount }, (_, index) =>
    index <= itemIndex ? (tones[index] ?? 'primary') : undefined,
  );

  return (
    <Bar $gap="xs" $hasAction={Boolean(action)}>
      <IconButton icon="close" label={closeLabel ?? t('header.close')} onPress={onClose} />
      <FillingRow accessible role="progressbar" aria-label={t('header.progress', { number, itemCount })} $gap="md">
        <FillingRow $gap="xs">
          {segmentTones.map((tone, index) => (
            <ProgressSegment key={index} tone={tone} />
          ))}
        </FillingRow>
        <AppText variant="label" maxFontSizeMultiplier={1.5}>{`${number}/${itemCount}`}</AppText>
      </FillingRow>
      {action}
    </Bar>
  );
}
