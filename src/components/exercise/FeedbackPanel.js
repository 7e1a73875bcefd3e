import { useTranslation } from 'react-i18next';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';

import useAnnouncement from '../../hooks/useAnnouncement';
import useIsShortScreen from '../../hooks/useIsShortScreen';
import { speakMath, speakText } from '../../typesetting';
import { MathText } from '../math';
import { ActionBar, Button, Heading, Icon, Pill, Row, ScrollContent } from '../ui';
import ExpectedAnswer from './ExpectedAnswer';
import { describeExpectedAnswer, translateFeedback } from './feedbackText';
import StuckNotice from './StuckNotice';

const APPEARANCES = {
  correct: { tone: 'correct', icon: 'checkmark-circle' },
  wrong: { tone: 'wrong', icon: 'close-circle' },
  wrongForm: { tone: 'wrongForm', icon: 'construct' },
  revealed: { tone: 'wrongForm', icon: 'eye' },
};

// The height limit leaves room for the learner's answer; longer feedback scrolls.
const Panel = styled(Animated.View)`
  max-height: 54%;
  border-top-left-radius: ${({ theme }) => theme.radii.sheet}px;
  border-top-right-radius: ${({ theme }) => theme.radii.sheet}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].tint};
  overflow: hidden;
`;

const Title = styled(Row)`
  flex-grow: 1;
  flex-shrink: 1;
`;

const Actions = styled(ActionBar)`
  flex-direction: row;
`;

const Action = styled(Button).attrs({ maxFontSizeMultiplier: 1.25 })`
  flex: 1;
`;

function speakExpectedAnswer(t, item) {
  const { label, text, math, cards = [{ math }] } = describeExpectedAnswer(t, item);
  return `${label}: ${text ? speakText(text, t) : cards.map((card) => speakMath(card.math, t)).join('; ')}`;
}

/** The result of a checked answer, in place of the keypad. feedback is that of useExerciseSession. */
export default function FeedbackPanel({
  item,
  feedback,
  isHarderNext,
  suggestion,
  onShowSteps,
  onEditAnswer,
  onNext,
  onOpenRule,
}) {
  const { t } = useTranslation('exercise');
  const { durations, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const { result } = feedback;
  const { tone, icon } = APPEARANCES[result];
  const { title, detail } = translateFeedback(t, feedback);
  // Find error shows the corrected step after a right choice too.
  const showsAnswer = result === 'wrong' || result === 'revealed' || item.answerKind === 'stepIndex';
  // On a short screen, a long explanation would push a one-line answer out of view.
  const isAnswerFirst = useIsShortScreen() && !item.cards;

  const spokenParts = [speakText(title, t), speakText(detail, t), showsAnswer && speakExpectedAnswer(t, item)];
  useAnnouncement(spokenParts.filter(Boolean).join('\n'));

  return (
    <Panel entering={SlideInDown.duration(durations.medium)} $tone={tone}>
      <ScrollContent
        alwaysBounceVertical={false}
        persistentScrollbar
        contentContainerStyle={{ gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.xs }}
      >
        <Row $wrap>
          <Title>
            <Icon name={icon} size={26} color={tone} />
            <Heading variant="title" color={tone} maxFontSizeMultiplier={1.4}>
              {title}
            </Heading>
          </Title>
          {isHarderNext && <Pill variant="surface" tone={tone} icon="trending-up" label={t('feedback.harderNext')} />}
        </Row>
        {showsAnswer && isAnswerFirst && <ExpectedAnswer item={item} />}
        {detail !== '' && <MathText>{detail}</MathText>}
        {showsAnswer && !isAnswerFirst && <ExpectedAnswer item={item} />}
        {suggestion && <StuckNotice suggestion={suggestion} onOpenRule={onOpenRule} />}
      </ScrollContent>
      <Actions style={{ marginBottom: insets.bottom }}>
        {item.steps.length > 0 && (
          <Action title={t('actions.showSteps')} variant="outline" tone={tone} onPress={onShowSteps} />
        )}
        {result === 'wrongForm' ? (
          <Action title={t('actions.editAnswer')} tone={tone} onPress={onEditAnswer} />
        ) : (
          <Action title={t('actions.next')} tone={tone} onPress={onNext} />
        )}
      </Actions>
    </Panel>
  );
}
