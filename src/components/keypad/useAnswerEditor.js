import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createAnswerEditor } from '../../editor';

/** Returns the answer store of item. The caller does not re-render on a keystroke; only subscribers do. */
export default function useAnswerEditor(item) {
  const { i18n } = useTranslation();
  return useMemo(() => createAnswerEditor(item, () => i18n.language), [item, i18n]);
}
