import { useTranslation } from 'react-i18next';

import { getSubtopic } from '../../content';
import RuleText from '../exercise/RuleText';
import { AppText, Button, Card, Column, IconCircle, Row } from '../ui';

/** The summary's suggestion: a prerequisite with a button that opens it, or the rule to read again. */
export default function ReviewSuggestionCard({ suggestion: { type, subtopicId }, onOpenSubtopic }) {
  const { t } = useTranslation('exercise');
  const isRule = type === 'rule';
  const name = t(getSubtopic(subtopicId).nameKey);

  return (
    <Card>
      <Column $gap="md">
        <Row $gap="md">
          <IconCircle icon={isRule ? 'bulb-outline' : 'trail-sign-outline'} />
          <Column $fill>
            <AppText variant="detail" color="textMuted">
              {t(`summary.${type}Title`)}
            </AppText>
            <AppText variant="heading">{name}</AppText>
          </Column>
        </Row>
        {isRule ? (
          <RuleText subtopicId={subtopicId} />
        ) : (
          <Button
            title={t('summary.open')}
            label={`${t('summary.open')}: ${name}`}
            variant="soft"
            size="small"
            onPress={() => onOpenSubtopic(subtopicId)}
          />
        )}
      </Column>
    </Card>
  );
}
