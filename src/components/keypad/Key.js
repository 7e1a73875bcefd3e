import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { getKeyLabel } from '../../editor';
import KeyFace from './KeyFace';
import KeyFrame from './KeyFrame';

const LIGHT_KEY_IDS = [...'0123456789', 'decimal', 'backspace'];

/** onPress receives keyId. onClear, which only backspace has, runs on a long press. */
function Key({ keyId, onPress, onClear }) {
  const { t } = useTranslation();
  return (
    <KeyFrame
      label={getKeyLabel(keyId, t)}
      color={LIGHT_KEY_IDS.includes(keyId) ? 'surface' : 'functionKey'}
      onPress={() => onPress(keyId)}
      onLongPress={onClear}
      accessibilityActions={onClear && [{ name: 'longpress', label: t('keypad:clear') }]}
      onAccessibilityAction={onClear}
    >
      <KeyFace keyId={keyId} />
    </KeyFrame>
  );
}

export default memo(Key);
