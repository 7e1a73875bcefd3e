import { useTranslation } from 'react-i18next';

import { AppText } from '../ui';
import ChoiceCard, { STATUS_TONES } from './ChoiceCard';
import StepCardContent, { speakStepCard } from './StepCardContent';
import StepNumber from './StepNumber';

/** A numbered ChoiceCard that holds one step. caption says what its result means. */
export default function StepCard({ card, number, status, caption, ...choiceCardProps }) {
  const { t } = useTranslation();
  const tone = STATUS_TONES[status];

  return (
    <ChoiceCard
      label={speakStepCard(card, number, t)}
      status={status}
      leading={<StepNumber number={number} tone={tone} isFilled={Boolean(tone)} />}
      {...choiceCardProps}
    >
      <StepCardContent card={card} />
      {caption && (
        <AppText variant="label" color={tone}>
          {caption}
        </AppText>
      )}
    </ChoiceCard>
  );
}
