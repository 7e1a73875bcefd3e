import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { layoutKeyFace, speakRow } from '../../editor';
import { speakMath, typesetMath } from '../../typesetting';
import EditableMath from './EditableMath';

const LINE_BOX = { minHeight: 56, paddingX: 16, paddingY: 8 };
const DENSE_LINE_BOX = { minHeight: 44, paddingX: 12, paddingY: 4 };

/** A one-cell answer after its optional prefix, a MathString. Without onMoveCaret the line is read-only. */
export default function AnswerLine({ state: { cells, caret }, prefix, isDense, onMoveCaret }) {
  const { t, i18n } = useTranslation();
  const { mathSizes } = useTheme();
  const { language } = i18n;
  const prefixLayouts = useMemo(
    () => (prefix ? [typesetMath(prefix, { language }), layoutKeyFace('equals')] : []),
    [prefix, language],
  );
  const prefixSpeech = prefix ? `${speakMath(prefix, t)} ${t('keypad:keys.equals')} ` : '';
  const label = t('keypad:answerLabel', { value: prefixSpeech + speakRow(cells[0], t, language) });

  return (
    <View accessible role="group" aria-label={label}>
      <EditableMath
        cell={cells[0]}
        cellIndex={0}
        caret={onMoveCaret ? caret : null}
        onMoveCaret={onMoveCaret}
        box={isDense ? DENSE_LINE_BOX : LINE_BOX}
        size={mathSizes.answer}
        hint={onMoveCaret && !prefix && t('keypad:emptyHint')}
        prefixLayouts={prefixLayouts}
      />
    </View>
  );
}
