import { useSyncExternalStore } from 'react';
import styled from 'styled-components/native';

import getColor from '../../styles/getColor';
import AnswerLine from './AnswerLine';
import MatrixGrid from './MatrixGrid';

const BORDER_COLORS = {
  editing: 'primary',
  correct: 'correct',
  wrong: 'wrong',
  wrongForm: 'star',
  parseError: 'wrong',
};
const EDITABLE_STATUSES = ['editing', 'parseError'];

const Frame = styled.View`
  overflow: hidden;
  border-width: 2px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  border-color: ${({ theme, $status }) => getColor(theme, BORDER_COLORS[$status])};
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** The typeset answer of editor. status is editing, parseError, or the result that it was given. isDense makes it lower. */
export default function AnswerField({ editor, item, status = 'editing', isDense = false }) {
  const state = useSyncExternalStore(editor.subscribe, editor.getState);
  const onMoveCaret = EDITABLE_STATUSES.includes(status) ? editor.moveCaret : undefined;

  return (
    <Frame $status={status}>
      {state.columnCount ? (
        <MatrixGrid state={state} isDense={isDense} onMoveCaret={onMoveCaret} />
      ) : (
        <AnswerLine state={state} isDense={isDense} prefix={item.answerPrefix} onMoveCaret={onMoveCaret} />
      )}
    </Frame>
  );
}
