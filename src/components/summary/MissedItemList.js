import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { translateMessage } from '../../locales';
import { speakMath, speakText } from '../../typesetting';
import { MathText, MathView } from '../math';
import { AppText, Card, Column, Divider, Icon, Touchable } from '../ui';

const MATH_SIZE = 18;
const OUTCOME_ICONS = {
  wrong: { name: 'close-circle', color: 'wrong' },
  revealed: { name: 'eye', color: 'wrongForm' },
};

const List = styled(Card)`
  padding-top: 0px;
  padding-bottom: 0px;
`;

const ItemRow = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.md}px;
  min-height: 56px;
  padding: ${({ theme }) => theme.spacing.md}px 0px;
`;

/** The items that scored no point; missedItems is a list of { item, outcome }. A row opens its solution. */
export default function MissedItemList({ missedItems, onOpenItem }) {
  const { t } = useTranslation('exercise');

  function renderRow({ item, outcome }, index) {
    const { math } = item.prompt;
    const sentence = translateMessage(t, item.prompt.text);
    const actionName = t(item.steps.length > 0 ? 'summary.steps' : 'summary.reason');
    const spokenProblem = [speakText(sentence, t), ...math.map((line) => speakMath(line, t))].join(' ');
    return (
      <Fragment key={index}>
        {index > 0 && <Divider />}
        <ItemRow label={`${actionName}: ${spokenProblem}`} onPress={() => onOpenItem(item)}>
          <Icon {...OUTCOME_ICONS[outcome]} size={22} />
          <Column $fill $gap="xs">
            {math.length === 0 && <MathText variant="detail">{sentence}</MathText>}
            {math.map((line, lineIndex) => (
              <MathView key={lineIndex} math={line} size={MATH_SIZE} align="left" />
            ))}
          </Column>
          <AppText variant="label" color="primary" maxFontSizeMultiplier={1.3}>
            {actionName}
          </AppText>
        </ItemRow>
      </Fragment>
    );
  }

  return (
    <>
      <AppText role="heading" variant="heading">
        {t('summary.missed')}
      </AppText>
      <List>{missedItems.map(renderRow)}</List>
    </>
  );
}
