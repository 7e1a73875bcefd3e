import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTheme } from 'styled-components/native';

import Heading from './Heading';
import Screen from './Screen';
import ScrollContent from './ScrollContent';

/** A scrolling tab with a large title. Pressing its tab again scrolls to the top. */
export default function TabScreen({ title, children }) {
  const { spacing } = useTheme();
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen edges={['top']}>
      <ScrollContent ref={scrollViewRef} contentContainerStyle={{ paddingTop: spacing.lg }}>
        <Heading variant="display">{title}</Heading>
        {children}
      </ScrollContent>
    </Screen>
  );
}
