import styled, { useTheme } from 'styled-components/native';

import Figure from '../charts/Figure';
import MathText from '../math/MathText';
import MathView from '../math/MathView';
import StepNumber from './StepNumber';

/** Relations of a step that rewrites the line before it, so that a highlight of the change helps. */
const REWRITE_RELATIONS = ['equalValue', 'sameSolutions', 'implication'];
const MAX_FIGURE_HEIGHT = 240;

/** A worked solution. startMath is the line that the first step rewrites, if there is one. */
export default function StepList({ steps, startMath }) {
  const theme = useTheme();

  return (
    <List>
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        const previousMath = index === 0 ? startMath : steps[index - 1].math;
        return (
          <Row key={index}>
            <Rail>
              <StepNumber number={index + 1} tone={isLast ? 'correct' : 'primary'} isFilled={isLast} />
              {!isLast && <Connector />}
            </Rail>
            <Content $isLast={isLast}>
              <MathText message={step.text} variant="detail" color="textMuted" />
              <MathView
                math={step.math}
                size={theme.mathSizes.step}
                align="left"
                previousMath={REWRITE_RELATIONS.includes(step.relation) ? previousMath : undefined}
                hasLeadingEquals={step.relation === 'equalValue'}
              />
              {step.figure && <Figure figure={step.figure} maxHeight={MAX_FIGURE_HEIGHT} />}
            </Content>
          </Row>
        );
      })}
    </List>
  );
}

const List = styled.View({});

const Row = styled.View(({ theme }) => ({ flexDirection: 'row', gap: theme.spacing.md }));

const Rail = styled.View({ alignItems: 'center' });

const Connector = styled.View(({ theme }) => ({ flex: 1, width: 2, backgroundColor: theme.colors.border }));

const Content = styled.View(({ theme, $isLast }) => ({
  flex: 1,
  gap: theme.spacing.sm,
  paddingTop: 3,
  paddingBottom: $isLast ? 0 : theme.spacing.lg + theme.spacing.xs,
}));
