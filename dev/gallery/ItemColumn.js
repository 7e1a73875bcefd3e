import { useMemo } from 'react';

import OptionList from '../../src/components/exercise/OptionList';
import PromptCard from '../../src/components/exercise/PromptCard';
import StepList from '../../src/components/exercise/StepList';
import MathText from '../../src/components/math/MathText';
import MathView from '../../src/components/math/MathView';
import AppText from '../../src/components/ui/AppText';
import Card from '../../src/components/ui/Card';
import { generateItem } from '../../src/exercises';
import GalleryColumn from './GalleryColumn';

/** The steps take the column's whole width, as they do in the app's sheet. */
const STEPS_CARD_STYLE = { marginHorizontal: -16, borderRadius: 0 };

function tryGenerateItem(request) {
  try {
    return { item: generateItem(request) };
  } catch (error) {
    return { error };
  }
}

function renderCard(card, index, { errorStepIndex }) {
  return (
    <Card key={index}>
      {card.text && <MathText message={card.text} variant="detail" />}
      <MathView math={card.math} size={20} align="left" color={index === errorStepIndex ? 'wrong' : 'text'} />
    </Card>
  );
}

/** The item of a generateItem request, with its answer marked and its steps open. */
export default function ItemColumn({ request }) {
  const { item, error } = useMemo(() => tryGenerateItem(request), [request]);
  const title = `${request.subtopicId}, difficulty ${request.difficulty}, seed ${request.seed}`;
  if (error) {
    return (
      <GalleryColumn title={title}>
        <AppText color="wrong">{error.message}</AppText>
      </GalleryColumn>
    );
  }

  return (
    <GalleryColumn title={title}>
      <PromptCard item={item} />
      {item.options && (
        <OptionList
          options={item.options}
          selectedIndex={item.correctOptionIndex}
          correctIndex={item.correctOptionIndex}
        />
      )}
      {item.cards?.map((card, index) => renderCard(card, index, item))}
      {item.answerKind === 'boolean' && <AppText variant="label">{String(item.expected)}</AppText>}
      {item.explanation && <MathText message={item.explanation} variant="detail" />}
      {item.steps.length > 0 && (
        <Card style={STEPS_CARD_STYLE}>
          <StepList steps={item.steps} startMath={item.prompt.math[0]} />
        </Card>
      )}
    </GalleryColumn>
  );
}
