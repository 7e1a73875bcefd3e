import { useTranslation } from 'react-i18next';

import { speakText } from '../../typesetting';
import { MathText } from '../math';
import { Pill } from '../ui';

/** The form that item asks for, or its kind of answer when any form will do. It is a pill unless isCaption. */
export default function FormLabel({ item, isCaption = false }) {
  const { t } = useTranslation('exercise');
  const label = t(item.requiredForm === 'any' ? `answerKinds.${item.answerKind}` : `forms.${item.requiredForm}`);
  const text = (
    <MathText variant={isCaption ? 'captionStrong' : 'label'} color="primary" maxFontSizeMultiplier={1.3}>
      {label}
    </MathText>
  );

  return isCaption ? text : <Pill spokenLabel={speakText(label, t)}>{text}</Pill>;
}
