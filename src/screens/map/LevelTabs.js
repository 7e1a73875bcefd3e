import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Pill } from '../../components/ui';
import { LEVELS } from '../../content';

export default function LevelTabs({ activeLevel, onSelect, onLayout }) {
  const { t } = useTranslation();
  const { colors, spacing } = useTheme();
  return (
    <ScrollView
      horizontal
      role="tablist"
      onLayout={onLayout}
      showsHorizontalScrollIndicator={false}
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs }}
    >
      {LEVELS.map((level) => {
        const isActive = level === activeLevel;
        return (
          <Pill
            key={level}
            role="tab"
            aria-selected={isActive}
            label={t(`levels.${level}`)}
            tone={isActive ? level : 'neutral'}
            variant={isActive ? 'solid' : 'soft'}
            onPress={() => onSelect(level)}
          />
        );
      })}
    </ScrollView>
  );
}
