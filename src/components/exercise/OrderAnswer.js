import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText, Column } from '../ui';
import CheckBar from './CheckBar';
import GiveUpButton from './GiveUpButton';
import PromptCard from './PromptCard';
import SortableCardList from './SortableCardList';

const Header = styled.View`
  padding-bottom: ${({ theme }) => theme.spacing.md}px;
`;

/** An Order steps item. */
export default function OrderAnswer({ item, feedback, onCheck, onGiveUp }) {
  const { t } = useTranslation('exercise');
  const [order, setOrder] = useState(() => item.cards.map((card, index) => index));

  const header = (
    <Header>
      <PromptCard item={item} instruction={t('instructions.order')} />
    </Header>
  );
  const footer = (
    <Column $gap="xs">
      <AppText variant="detail" color="textMuted" align="center">
        {t('order.help')}
      </AppText>
      <GiveUpButton onPress={onGiveUp} />
    </Column>
  );

  return (
    <>
      <SortableCardList
        cards={item.cards}
        order={feedback?.isSkipped ? item.expected : order}
        correctOrder={feedback ? item.expected : undefined}
        header={header}
        footer={feedback ? null : footer}
        onChange={setOrder}
      />
      {!feedback && <CheckBar onCheck={() => onCheck({ order })} />}
    </>
  );
}
