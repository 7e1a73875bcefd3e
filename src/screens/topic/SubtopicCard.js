import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { MathText, MathView } from '../../components/math';
import { AppText, Card, Icon, Row, Stars, Touchable } from '../../components/ui';
import useIsLargeText from '../../hooks/useIsLargeText';
import { speakText } from '../../typesetting';
import ModeButtons from './ModeButtons';

const Container = styled(Card)`
  padding: 0px;
  border-width: 2px;
  border-color: ${({ theme, $borderTone }) => ($borderTone ? theme.tones[$borderTone].color : theme.colors.surface)};
`;

const Summary = styled(Touchable)`
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding: ${({ theme }) => theme.spacing.lg - 2}px;
`;

const Actions = styled.View`
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: ${({ theme }) => theme.spacing.lg - 2}px;
  padding-top: 0px;
`;

export default function SubtopicCard({ subtopic, tone, starCount, isExpanded, onToggle, onLayout }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const name = t(subtopic.nameKey);
  const rule = t(subtopic.ruleKey);

  return (
    <Container $borderTone={isExpanded && tone} onLayout={onLayout}>
      <Summary
        label={`${name}, ${t('starCount', { count: starCount })}`}
        accessibilityHint={speakText(rule, t)}
        aria-expanded={isExpanded}
        onPress={onToggle}
      >
        <Row $wrap={isLargeText} $justify="space-between">
          <AppText variant="heading" style={isLargeText ? { width: '100%' } : { flex: 1 }}>
            {name}
          </AppText>
          <Stars count={starCount} />
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
        </Row>
        <MathText variant="detail" color="textMuted">
          {rule}
        </MathText>
      </Summary>
      {isExpanded && (
        <Actions>
          <MathView math={t(subtopic.formulaKey)} align="center" />
          <ModeButtons subtopic={subtopic} tone={tone} />
        </Actions>
      )}
    </Container>
  );
}
