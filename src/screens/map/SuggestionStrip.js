import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Column, Grid, Heading } from '../../components/ui';
import { getSubtopic } from '../../content';
import SuggestionCard from './SuggestionCard';

const MIN_CARD_WIDTH = 260;
const NEXT_CARD_VISIBLE_WIDTH = 20;

/** A row that scrolls to the screen's edge. A window wider than the content shows every card instead. */
export default function SuggestionStrip({ suggestions }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { sizes, spacing } = useTheme();
  const { width } = useWindowDimensions();
  const isWide = width >= sizes.maxContentWidth;
  const cardWidth = width - spacing.lg - spacing.md - NEXT_CARD_VISIBLE_WIDTH;

  const cards = suggestions.map(({ subtopicId, reason }, index) => (
    <SuggestionCard
      key={subtopicId}
      subtopic={getSubtopic(subtopicId)}
      reason={reason}
      isLeading={index === 0}
      style={{ width: isWide ? '100%' : cardWidth }}
      onPress={() => navigation.navigate('Exercise', { kind: 'practice', subtopicId })}
    />
  ));

  return (
    <Column $gap={isWide ? 'md' : 'xs'}>
      <Heading>{t('map.suggestedNext')}</Heading>
      {isWide ? (
        <>
          {cards[0]}
          <Grid minColumnWidth={MIN_CARD_WIDTH}>{cards.slice(1)}</Grid>
        </>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={cardWidth + spacing.md}
          decelerationRate="fast"
          style={{ marginHorizontal: -spacing.lg }}
          contentContainerStyle={{ gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }}
        >
          {cards}
        </ScrollView>
      )}
    </Column>
  );
}
