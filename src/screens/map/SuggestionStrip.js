import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Column, Heading } from '../../components/ui';
import { getSubtopic } from '../../content';
import SuggestionCard from './SuggestionCard';

const MIN_CARD_WIDTH = 260;
const NEXT_CARD_VISIBLE_WIDTH = 20;

export default function SuggestionStrip({ suggestions }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { sizes, spacing } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(width, sizes.maxContentWidth) - spacing.lg - NEXT_CARD_VISIBLE_WIDTH;
  const visibleCardCount = Math.max(1, Math.floor(availableWidth / (MIN_CARD_WIDTH * fontScale)));
  const cardWidth = availableWidth / visibleCardCount - spacing.md;

  return (
    <Column $gap="xs">
      <Heading>{t('map.suggestedNext')}</Heading>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + spacing.md}
        decelerationRate="fast"
        style={{ marginHorizontal: -spacing.lg }}
        contentContainerStyle={{ gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }}
      >
        {suggestions.map(({ subtopicId, reason }, index) => (
          <SuggestionCard
            key={subtopicId}
            subtopic={getSubtopic(subtopicId)}
            reason={reason}
            isLeading={index === 0}
            width={cardWidth}
            onPress={() => navigation.navigate('Exercise', { kind: 'practice', subtopicId })}
          />
        ))}
      </ScrollView>
    </Column>
  );
}
