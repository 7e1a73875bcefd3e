import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { MAX_DIFFICULTY } from '../../progress';
import { Row } from '../ui';

const DIFFICULTIES = Array.from({ length: MAX_DIFFICULTY }, (_, index) => index + 1);

const Bars = styled(Row)`
  align-items: flex-end;
`;

const Bar = styled.View`
  width: 4px;
  height: ${({ $level }) => 3.5 + 2.5 * $level}px;
  border-radius: 2px;
  background-color: ${({ theme, $isFilled }) => ($isFilled ? theme.colors.primary : theme.colors.border)};
`;

export default function DifficultyBars({ difficulty }) {
  const { t } = useTranslation('exercise');
  const label = t('header.difficulty', { difficulty, maxDifficulty: MAX_DIFFICULTY });

  return (
    <Bars accessible role="img" aria-label={label} $gap="xxs">
      {DIFFICULTIES.map((level) => (
        <Bar key={level} $level={level} $isFilled={level <= difficulty} />
      ))}
    </Bars>
  );
}
