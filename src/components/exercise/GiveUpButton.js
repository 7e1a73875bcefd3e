import { useTranslation } from 'react-i18next';

import { Button } from '../ui';

const NARROW_PROPS = { maxFontSizeMultiplier: 1, style: { width: 52, paddingLeft: 0, paddingRight: 0 } };

/** isNarrow wraps the title on two lines, to fit beside the answer field. */
export default function GiveUpButton({ isNarrow = false, onPress }) {
  const { t } = useTranslation('exercise');
  const sizeProps = isNarrow ? NARROW_PROPS : { maxFontSizeMultiplier: 1.3 };
  return <Button title={t('actions.giveUp')} variant="text" size="small" onPress={onPress} {...sizeProps} />;
}
