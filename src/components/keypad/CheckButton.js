import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Icon } from '../ui';
import KeyFrame, { KEY_INSET } from './KeyFrame';

const BUTTON_STYLE = { margin: KEY_INSET, marginTop: 2 * KEY_INSET };

/** A full-width button, or a key when isCompact. It is disabled while the answer is empty. */
export default function CheckButton({ editor, onCheck, isCompact = false }) {
  const { t } = useTranslation();
  const isEmpty = useSyncExternalStore(editor.subscribe, editor.isEmpty);
  const buttonProps = { label: t('keypad:check'), disabled: isEmpty, onPress: () => onCheck() };

  if (!isCompact) return <Button title={buttonProps.label} style={BUTTON_STYLE} {...buttonProps} />;
  return (
    <KeyFrame color="primary" isDimmed={isEmpty} {...buttonProps}>
      <Icon name="checkmark" size={26} color="textInverse" />
    </KeyFrame>
  );
}
