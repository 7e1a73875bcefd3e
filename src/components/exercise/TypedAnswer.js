import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import useIsShortScreen from '../../hooks/useIsShortScreen';
import { Keypad, useAnswerEditor } from '../keypad';
import { AppText, Column, Row } from '../ui';
import AnswerInput from './AnswerInput';
import FormLabel from './FormLabel';
import GiveUpButton from './GiveUpButton';
import ScrollingPrompt from './ScrollingPrompt';

const AnswerSection = styled.View`
  padding: ${({ theme: { spacing } }) => `0px ${spacing.lg}px ${spacing.sm}px`};
`;

const LabelRow = styled(Row)`
  justify-content: space-between;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
`;

/** An item that is answered on the keypad. The field stays in view; the prompt scrolls if it must. */
export default function TypedAnswer({ item, feedback, parseError, onCheck, onGiveUp }) {
  const { t } = useTranslation('exercise');
  const editor = useAnswerEditor(item);
  const isCompact = useIsShortScreen() || Boolean(item.figure) || item.answerKind === 'matrix';
  const giveUpButton = !feedback && <GiveUpButton onPress={onGiveUp} />;

  return (
    <>
      <Column $fill>
        <ScrollingPrompt item={item} />
        {!feedback?.isSkipped && (
          <AnswerSection>
            <LabelRow>
              {!isCompact && (
                <AppText variant="label" color="textMuted">
                  {t('yourAnswer')}
                </AppText>
              )}
              <FormLabel item={item} />
              {isCompact && giveUpButton}
            </LabelRow>
            <AnswerInput editor={editor} item={item} feedback={feedback} parseError={parseError} />
            {!isCompact && giveUpButton}
          </AnswerSection>
        )}
      </Column>
      {!feedback && (
        <Keypad editor={editor} item={item} isCompact={isCompact} onCheck={() => onCheck({ text: editor.getText() })} />
      )}
    </>
  );
}
