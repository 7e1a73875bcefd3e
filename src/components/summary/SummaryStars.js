import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { Icon, Row } from '../ui';

const STAR_SIZES = [60, 84, 60];
const FILL_STYLE = { position: 'absolute', top: 0, left: 0 };

const StarRow = styled(Row)`
  align-items: flex-end;
`;

/** Three large stars, of which the first count fill one after the other. */
export default function SummaryStars({ count }) {
  const { t } = useTranslation();
  const duration = useTheme().durations.medium;

  return (
    <StarRow accessible role="img" aria-label={t('starsOutOf', { earned: count, maximum: STAR_SIZES.length })}>
      {STAR_SIZES.map((size, index) => (
        <View key={index}>
          <Icon name="star" size={size} color="border" />
          {index < count && (
            <Animated.View entering={ZoomIn.duration(duration).delay((index + 1) * duration)} style={FILL_STYLE}>
              <Icon name="star" size={size} color="star" />
            </Animated.View>
          )}
        </View>
      ))}
    </StarRow>
  );
}
