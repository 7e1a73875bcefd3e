import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';

import Figure from '../charts/Figure';
import { MathText, MathView } from '../math';
import { Column, Divider, Sheet } from '../ui';
import ExpectedAnswer from './ExpectedAnswer';
import StepList, { MAX_FIGURE_HEIGHT } from './StepList';

/** The problem of item and its steps, or its answer and reason if it has no steps. */
export default function SolutionSheet({ item, ...sheetProps }) {
  const { t } = useTranslation('exercise');
  const { mathSizes } = useTheme();
  const { prompt, figure, steps } = item;
  const hasSteps = steps.length > 0;
  // A first step that only restates the problem is the problem's line, not a numbered move.
  const restatesProblem = steps.length > 1 && prompt.math.length === 1 && steps[0].math === prompt.math[0];

  return (
    <Sheet title={t(hasSteps ? 'steps.title' : 'steps.reasonTitle')} {...sheetProps}>
      <Column $gap="sm">
        <MathText message={prompt.text} />
        {prompt.math.map((line, index) => (
          <MathView key={index} math={line} size={mathSizes.answer} align="left" />
        ))}
        {figure && <Figure figure={figure} maxHeight={MAX_FIGURE_HEIGHT} />}
      </Column>
      {hasSteps ? (
        <>
          <Divider />
          <StepList
            steps={restatesProblem ? steps.slice(1) : steps}
            startMath={prompt.math.length === 1 ? prompt.math[0] : undefined}
          />
        </>
      ) : (
        <>
          <ExpectedAnswer item={item} tone="correct" />
          <MathText message={item.explanation} />
        </>
      )}
    </Sheet>
  );
}
