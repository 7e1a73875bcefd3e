import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { MathText } from '../../components/math';
import { AppText, Card, Pill, Row } from '../../components/ui';
import { getTopic } from '../../content';
import useIsLargeText from '../../hooks/useIsLargeText';

const Container = styled(Card)`
  gap: ${({ theme }) => theme.spacing.xs}px;
  background-color: ${({ theme, $isLeading }) => ($isLeading ? theme.colors.primary : theme.colors.surface)};
`;

const Formula = styled.View`
  flex-grow: 1;
  justify-content: center;
  min-height: 36px;
`;

/** reason is placement, weak or next. The leading card is filled, as the main action of the Map. */
export default function SuggestionCard({ subtopic, reason, isLeading, style, onPress }) {
  const { t } = useTranslation('home');
  const isLargeText = useIsLargeText();
  const name = t(subtopic.nameKey);
  const caption = t(`map.reasons.${reason}`, { topic: t(getTopic(subtopic.topicId).nameKey) });
  const textColor = isLeading ? 'textInverse' : 'text';

  return (
    <Container
      label={t('practiceSubtopic', { name })}
      accessibilityHint={caption}
      onPress={onPress}
      style={style}
      $isLeading={isLeading}
    >
      <Row $justify="space-between" $wrap={isLargeText}>
        <AppText variant="detail" color={isLeading ? 'textInverse' : 'textMuted'}>
          {caption}
        </AppText>
        <Pill
          aria-hidden
          icon="play"
          label={t('common:modes.practice')}
          variant={isLeading ? 'surface' : 'soft'}
          style={{ flexShrink: 0 }}
        />
      </Row>
      <AppText variant="title" color={textColor} maxFontSizeMultiplier={1.5}>
        {name}
      </AppText>
      <Formula>
        <MathText color={textColor} isDeferred>{`\`${t(subtopic.formulaKey)}\``}</MathText>
      </Formula>
    </Container>
  );
}
