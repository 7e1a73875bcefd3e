import { useTranslation } from 'react-i18next';

import { translateMessage } from '../../locales';
import { speakMath, speakText } from '../../typesetting';
import { describeExpectedAnswer } from '../exercise/feedbackText';
import { MathText, MathView } from '../math';
import { AppText, Column, Heading, Icon, ListCard, ListRow } from '../ui';

const MATH_SIZE = 18;
const OUTCOME_ICONS = {
  wrong: { name: 'close-circle', color: 'wrong' },
  revealed: { name: 'eye', color: 'wrongForm' },
};

/** The items that scored no point; missedItems is a list of { item, outcome }. A row opens its solution. */
export default function MissedItemList({ missedItems, onOpenItem }) {
  const { t } = useTranslation('exercise');

  function renderRow({ item, outcome }, index) {
    const { math } = item.prompt;
    const sentence = translateMessage(t, item.prompt.text);
    const actionName = t(item.steps.length > 0 ? 'summary.steps' : 'summary.reason');
    const spokenProblem = [speakText(sentence, t), ...math.map((line) => speakMath(line, t))].join(' ');
    // Graph problems can share their whole text, so the answer tells their rows apart.
    const answer = item.figure && describeExpectedAnswer(t, item);
    return (
      <ListRow
        key={index}
        trailingIcon={null}
        label={`${actionName}: ${spokenProblem}`}
        onPress={() => onOpenItem(item)}
      >
        <Icon {...OUTCOME_ICONS[outcome]} size={22} />
        <Column $fill $gap="xs">
          {(math.length === 0 || item.figure) && <MathText variant="detail">{sentence}</MathText>}
          {math.map((line, lineIndex) => (
            <MathView key={lineIndex} math={line} size={MATH_SIZE} align="left" />
          ))}
          {answer?.math && (
            <MathText variant="detail" color="textMuted">{`${answer.label}: \`${answer.math}\``}</MathText>
          )}
        </Column>
        <AppText variant="label" color="primary" maxFontSizeMultiplier={1.3}>
          {actionName}
        </AppText>
      </ListRow>
    );
  }

  return (
    <>
      <Heading>{t('summary.missed')}</Heading>
      <ListCard>{missedItems.map(renderRow)}</ListCard>
    </>
  );
}
