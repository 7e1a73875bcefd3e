import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText, Icon, IconButton, ProgressBar, Row } from '../../components/ui';
import { isRunPaused, TIMED_DURATION_MS } from '../../progress';
import useRemainingSeconds from './useRemainingSeconds';

const WARNING_SECONDS = 10;

const Bar = styled(Row)`
  justify-content: space-between;
  padding: 0px ${({ theme }) => theme.spacing.xs}px;
`;

const TimeBar = styled(ProgressBar)`
  margin: ${({ theme: { spacing } }) => `${spacing.xs}px ${spacing.lg}px 0px`};
`;

const PauseSlot = styled.View`
  width: ${({ theme }) => theme.sizes.touchTarget}px;
`;

function formatTime(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The close button, the countdown and the pause button: the only component that re-renders each second. */
export default function TimerHeader({ run, onClose, onPause }) {
  const { t } = useTranslation('timed');
  const seconds = useRemainingSeconds(run);
  const isEnding = seconds <= WARNING_SECONDS;
  const tone = isEnding ? 'wrong' : 'primary';

  return (
    <>
      <Bar>
        <IconButton icon="close" label={t('run.close')} onPress={onClose} />
        <Row accessible role="timer" aria-label={t('run.secondsLeft', { count: seconds })} $gap="xs">
          <Icon name="timer-outline" size={24} color={tone} />
          <AppText
            variant="display"
            color={isEnding ? tone : 'text'}
            maxFontSizeMultiplier={1.3}
            style={{ fontVariant: ['tabular-nums'] }}
          >
            {formatTime(seconds)}
          </AppText>
        </Row>
        <PauseSlot>
          {!isRunPaused(run) && <IconButton icon="pause" label={t('run.pause')} onPress={onPause} />}
        </PauseSlot>
      </Bar>
      <TimeBar fraction={(seconds * 1000) / TIMED_DURATION_MS} tone={tone} />
    </>
  );
}
