import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen } from '../../components/ui';
import { getSubtopic, LEVELS } from '../../content';
import { useProgress } from '../../context';
import useScrollIntoView from '../../hooks/useScrollIntoView';
import { getPendingRecommendation } from '../../progress';
import LevelSection from './LevelSection';
import LevelTabs from './LevelTabs';
import MapHeader from './MapHeader';
import useLevelScroll from './useLevelScroll';

const LAST_LEVEL = LEVELS[LEVELS.length - 1];

/** Leaves room for a level heading between the sticky tabs and the highlighted card. */
const HIGHLIGHT_MARGIN = 48;

/** The placement recommendation stays highlighted until it has a star. params.highlightedSubtopicId also scrolls to it. */
export default function MapScreen({ navigation, route }) {
  const { progress } = useProgress();
  const { scrollViewRef, scrollToOffset, scrollIntoView } = useScrollIntoView();
  const { activeLevel, heights, isMeasured, createLayoutHandler, getLevelOffset, handleScroll } = useLevelScroll();
  const recommendedCardRef = useRef(null);
  const highlightedSubtopicId = route.params?.highlightedSubtopicId;
  const recommendedSubtopic = getSubtopic(highlightedSubtopicId ?? getPendingRecommendation(progress));
  useScrollToTop(scrollViewRef);

  useEffect(() => {
    if (isMeasured && highlightedSubtopicId) {
      scrollIntoView(recommendedCardRef.current, heights.tabs + HIGHLIGHT_MARGIN);
      navigation.setParams({ highlightedSubtopicId: undefined });
    }
  }, [isMeasured, highlightedSubtopicId, navigation, heights.tabs, scrollIntoView]);

  return (
    <Screen edges={['top']}>
      <ScrollView
        ref={scrollViewRef}
        stickyHeaderIndices={[1]}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onLayout={createLayoutHandler('viewport')}
      >
        <MapHeader onLayout={createLayoutHandler('header')} />
        <View>
          <LevelTabs
            activeLevel={activeLevel}
            onSelect={(level) => scrollToOffset(getLevelOffset(level))}
            onLayout={createLayoutHandler('tabs')}
          />
        </View>
        {LEVELS.map((level) => (
          <LevelSection
            key={level}
            level={level}
            recommendedSubtopic={recommendedSubtopic}
            recommendedCardRef={recommendedCardRef}
            onLayout={createLayoutHandler(level)}
            // The last section fills the viewport, so that its heading can reach the tabs too.
            style={level === LAST_LEVEL && { minHeight: heights.viewport - heights.tabs }}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}
