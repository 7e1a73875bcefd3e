import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import LanguageControl from '../../components/settings/LanguageControl';
import { AppText, Button, Column, Heading, IconCircle, Row } from '../../components/ui';
import { useSettings } from '../../context';
import OnboardingHero from './OnboardingHero';

const BENEFITS = [
  { id: 'endless', icon: 'infinite' },
  { id: 'steps', icon: 'list' },
  { id: 'offline', icon: 'cloud-offline-outline' },
];

const Section = styled(Column)`
  align-self: center;
  width: 100%;
  max-width: ${({ theme }) => theme.sizes.maxContentWidth}px;
  padding: ${({ theme }) => `${theme.spacing.lg}px ${theme.spacing.xl}px`};
`;

export default function OnboardingScreen({ navigation }) {
  const { t } = useTranslation('home');
  const { updateSettings } = useSettings();
  const insets = useSafeAreaInsets();

  function finishOnboarding(routeNames) {
    updateSettings({ onboarded: true });
    navigation.reset({ index: routeNames.length - 1, routes: routeNames.map((name) => ({ name })) });
  }

  return (
    <Column $fill style={{ paddingBottom: insets.bottom }}>
      <StatusBar style="light" />
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <OnboardingHero topInset={insets.top} />
        <Section $gap="lg">
          <Column $gap="xxs">
            <Heading variant="display">{t('common:appName')}</Heading>
            <AppText color="textMuted">{t('onboarding.tagline')}</AppText>
          </Column>
          <LanguageControl />
          <Column $gap="md">
            {BENEFITS.map(({ id, icon }) => (
              <Row key={id} $gap="md">
                <IconCircle icon={icon} size={36} />
                <AppText>{t(`onboarding.benefits.${id}`)}</AppText>
              </Row>
            ))}
          </Column>
        </Section>
      </ScrollView>
      <Section $gap="sm">
        <Button title={t('takePlacement')} onPress={() => finishOnboarding(['Tabs', 'Placement'])} />
        <Button title={t('exploreMap')} variant="outline" onPress={() => finishOnboarding(['Tabs'])} />
      </Section>
    </Column>
  );
}
