import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import useHaptics from '../../hooks/useHaptics';
import { Column } from '../ui';
import CheckBar from './CheckBar';
import ErrorStepList from './ErrorStepList';
import GiveUpButton from './GiveUpButton';
import OptionList from './OptionList';
import PromptCard from './PromptCard';
import TruthButtons, { TRUTH_VALUES } from './TruthButtons';

const Content = styled(Column)`
  flex-grow: 1;
  padding: ${({ theme: { spacing } }) => `${spacing.xs}px ${spacing.lg}px ${spacing.md}px`};
`;

/** Returns the list that shows item's choices, the index of the right one, and the response for an index. */
function getChoices(item) {
  switch (item.answerKind) {
    case 'stepIndex':
      return {
        List: ErrorStepList,
        instructionKey: 'instructions.error',
        correctIndex: item.errorStepIndex,
        createResponse: (stepIndex) => ({ stepIndex }),
      };
    case 'boolean':
      return {
        List: TruthButtons,
        instructionKey: 'instructions.truefalse',
        correctIndex: TRUTH_VALUES.indexOf(item.expected),
        createResponse: (index) => ({ isTrue: TRUTH_VALUES[index] }),
      };
    default:
      return {
        List: OptionList,
        correctIndex: item.correctOptionIndex,
        createResponse: (optionIndex) => ({ optionIndex }),
      };
  }
}

/** An item that is answered by picking one card: an option, True or False, or the step with the mistake. */
export default function ChoiceAnswer({ item, feedback, onCheck, onGiveUp }) {
  const { t } = useTranslation('exercise');
  const { spacing } = useTheme();
  const playHaptic = useHaptics();
  const [selectedIndex, setSelectedIndex] = useState();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const cardsRef = useRef([]);
  const { List, instructionKey, correctIndex, createResponse } = getChoices(item);

  function selectChoice(index) {
    playHaptic('selection');
    setSelectedIndex(index);
  }

  function storeCard(index, card) {
    cardsRef.current[index] = card;
  }

  // The feedback panel shortens the viewport, which could leave the learner's choice out of view.
  function scrollToSelection({ nativeEvent: { layout: viewport } }) {
    cardsRef.current[selectedIndex]?.measureLayout(contentRef.current, (left, top, width, height) => {
      const offset = Math.min(top, top + height + spacing.md - viewport.height);
      scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    });
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        contentContainerStyle={{ flexGrow: 1 }}
        onLayout={scrollToSelection}
      >
        <Content ref={contentRef} collapsable={false} $gap="md">
          <PromptCard
            item={item}
            instruction={instructionKey && t(instructionKey)}
            isLarge={item.answerKind === 'boolean'}
          />
          <List
            options={item.options}
            cards={item.cards}
            selectedIndex={feedback?.isSkipped ? undefined : selectedIndex}
            correctIndex={feedback ? correctIndex : undefined}
            onCardRef={storeCard}
            onSelect={selectChoice}
          />
          {!feedback && <GiveUpButton onPress={onGiveUp} />}
        </Content>
      </ScrollView>
      {!feedback && (
        <CheckBar disabled={selectedIndex === undefined} onCheck={() => onCheck(createResponse(selectedIndex))} />
      )}
    </>
  );
}
