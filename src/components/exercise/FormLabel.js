import { useTranslation } from 'react-i18next';

import { speakText } from '../../typesetting';
import { MathText } from '../math';
import { Pill } from '../ui';

/** The form that item asks for, or its kind of answer when any form will do. */
export default function FormLabel({ item }) {
  const { t } = useTranslation('exercise');
  const label = t(item.requiredForm === 'any' ? `answerKinds.${item.answerKind}` : `forms.${item.requiredForm}`);

  return (
    <Pill spokenLabel={speakText(label, t)}>
      <MathText variant="label" color="primary" maxFontSizeMultiplier={1.3}>
        {label}
      </MathText>
    </Pill>
  );
}
