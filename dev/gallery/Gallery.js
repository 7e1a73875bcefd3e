import { useFonts } from 'expo-font';
import { lazy, useState } from 'react';
import { ScrollView } from 'react-native';
import styled, { ThemeProvider } from 'styled-components/native';

import { ServicesProvider, SettingsProvider } from '../../src/context';
import fontFiles from '../../src/styles/fontFiles';
import theme from '../../src/styles/theme';
import { createSampleServices } from '../sampleServices';
import FigureColumns from './FigureColumns';

const ItemColumn = lazy(() => import('./ItemColumn'));

/** Shows the sample figures (options.gallery is 'figures'), or the item of each of options.requests, side by side. */
export default function Gallery({ options: { gallery, language, requests } }) {
  const [areFontsLoaded] = useFonts(fontFiles);
  const [services] = useState(() => createSampleServices({ language }));
  if (!areFontsLoaded) {
    return null;
  }

  return (
    <ThemeProvider theme={theme}>
      <ServicesProvider services={services}>
        <SettingsProvider>
          <ScrollView>
            <Columns testID="gallery">
              {gallery === 'figures' ? (
                <FigureColumns />
              ) : (
                requests.map((request, index) => <ItemColumn key={index} request={request} />)
              )}
            </Columns>
          </ScrollView>
        </SettingsProvider>
      </ServicesProvider>
    </ThemeProvider>
  );
}

const Columns = styled.View(({ theme: { colors, spacing } }) => ({
  flexDirection: 'row',
  flexWrap: 'wrap',
  gap: spacing.sm,
  padding: spacing.sm,
  backgroundColor: colors.border,
}));
