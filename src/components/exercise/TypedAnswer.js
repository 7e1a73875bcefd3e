import { useState } from 'react';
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
  padding: ${({ theme: { spacing }, $isDense }) => ($isDense ? `${spacing.xxs}px ${spacing.lg}px ${spacing.xs}px` : `0px ${spacing.lg}px ${spacing.sm}px`)};
`;

const LabelRow = styled(Row)`
  justify-content: space-between;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
`;

/**
 * An item that is answered on the keypad. The field stays in view, and the layout tightens until the prompt fits:
 * "compact" moves Check into the key grid, and "dense" also shrinks the prompt and removes the row above the field.
 */
export default function TypedAnswer({ item, feedback, parseError, onCheck, onGiveUp }) {
  const { t } = useTranslation('exercise');
  const editor = useAnswerEditor(item);
  const startsCompact = useIsShortScreen() || Boolean(item.figure);
  const [layout, setLayout] = useState(startsCompact ? 'compact' : 'regular');
  const isCompact = layout !== 'regular';
  const isDense = layout === 'dense';
  const giveUpButton = !feedback && <GiveUpButton isNarrow={isDense} onPress={onGiveUp} />;

  function tightenLayout() {
    // The keys must not move once typing has begun.
    if (!feedback && editor.isEmpty()) setLayout(isCompact ? 'dense' : 'compact');
  }

  return (
    <>
      <Column $fill>
        <ScrollingPrompt item={item} isDense={isDense} onOverflow={tightenLayout} />
        {!feedback?.isSkipped && (
          <AnswerSection $isDense={isDense}>
            {isDense ? (
              <FormLabel item={item} isCaption />
            ) : (
              <LabelRow>
                {!isCompact && (
                  <AppText variant="label" color="textMuted">
                    {t('yourAnswer')}
                  </AppText>
                )}
                <FormLabel item={item} />
                {isCompact && giveUpButton}
              </LabelRow>
            )}
            <Row $gap="xs">
              <AnswerInput editor={editor} item={item} feedback={feedback} parseError={parseError} isDense={isDense} />
              {isDense && giveUpButton}
            </Row>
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
