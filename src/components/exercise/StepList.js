import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import Figure from '../charts/Figure';
import { MathText, MathView } from '../math';
import { Column, Row } from '../ui';
import StepNumber from './StepNumber';

/** Relations of a step that rewrites the line before it, so that a highlight of the change helps. */
const REWRITE_RELATIONS = ['equalValue', 'sameSolutions', 'implication'];
export const MAX_FIGURE_HEIGHT = 240;

const Step = styled(Row)`
  align-items: stretch;
`;

const Connector = styled.View`
  flex: 1;
  width: 2px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Content = styled(Column)`
  padding-top: 3px;
  padding-bottom: ${({ $isLast }) => ($isLast ? 0 : 20)}px;
`;

/** A worked solution. startMath is the line that the first step rewrites, if there is one. */
export default function StepList({ steps, startMath }) {
  const { mathSizes } = useTheme();
  const answerStep = steps.filter(({ isAside }) => !isAside).pop();

  return (
    <View>
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        const isAnswer = step === answerStep;
        const previousMath =
          steps
            .slice(0, index)
            .filter(({ isAside }) => !isAside)
            .pop()?.math ?? startMath;
        return (
          <Step key={index} $gap="md">
            <Column $align="center">
              <StepNumber number={index + 1} tone={isAnswer ? 'correct' : 'primary'} isFilled={isAnswer} />
              {!isLast && <Connector />}
            </Column>
            <Content $fill $gap="sm" $isLast={isLast}>
              <MathText message={step.text} variant="detail" color="textMuted" />
              <MathView
                math={step.math}
                size={mathSizes.step}
                align="left"
                previousMath={REWRITE_RELATIONS.includes(step.relation) ? previousMath : undefined}
                hasLeadingEquals={step.relation === 'equalValue'}
              />
              {step.figure && <Figure figure={step.figure} maxHeight={MAX_FIGURE_HEIGHT} />}
            </Content>
          </Step>
        );
      })}
    </View>
  );
}
