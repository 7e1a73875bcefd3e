import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';

import { getSubtopic } from '../../content';
import { MathText, MathView } from '../math';

const Formula = styled.View`
  padding: ${({ theme }) => `${theme.spacing.lg}px ${theme.spacing.md}px`};
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.tones.primary.tint};
`;

/** A subtopic's rule: its sentence and its formula. */
export default function RuleText({ subtopicId }) {
  const { t } = useTranslation();
  const { mathSizes } = useTheme();
  const { ruleKey, formulaKey } = getSubtopic(subtopicId);

  return (
    <>
      <MathText>{t(ruleKey)}</MathText>
      <Formula>
        <MathView math={t(formulaKey)} size={mathSizes.answer} align="center" />
      </Formula>
    </>
  );
}
