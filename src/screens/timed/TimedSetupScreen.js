import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  AppText,
  Button,
  Column,
  Divider,
  Heading,
  IconCircle,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  SegmentedControl,
} from '../../components/ui';
import { getLevelTopics, getTopic, LEVELS } from '../../content';
import { useProgress } from '../../context';
import useIsLargeText from '../../hooks/useIsLargeText';
import getScopeName from './getScopeName';
import ScopeOption from './ScopeOption';

/** Picks the level or topic of a timed run. The route's optional scopeId is preselected. */
export default function TimedSetupScreen({ navigation, route }) {
  const { t } = useTranslation('timed');
  const { timedBests } = useProgress().progress;
  const isLargeText = useIsLargeText();
  const [selectedScopeId, setSelectedScopeId] = useState(route.params?.scopeId ?? LEVELS[0]);
  const level = getTopic(selectedScopeId)?.level ?? selectedScopeId;
  const scopeIds = [level, ...getLevelTopics(level).map(({ id }) => id)];

  return (
    <Screen>
      <ScreenHeader title={t('common:modes.timed')} />
      <ScrollContent>
        <Row $gap="md">
          {!isLargeText && <IconCircle icon="timer-outline" tone="streak" size={56} />}
          <Column $fill $gap="xxs">
            <Heading variant="title">{t('setup.title')}</Heading>
            <AppText variant="detail" color="textMuted">
              {t('setup.message')}
            </AppText>
          </Column>
        </Row>
        <SegmentedControl
          label={t('setup.level')}
          options={LEVELS.map((value) => ({ value, label: t(`common:levels.${value}`) }))}
          value={level}
          onChange={setSelectedScopeId}
        />
        <Column role="radiogroup" aria-label={t('setup.scope')} $gap="sm">
          {scopeIds.map((scopeId) => (
            <ScopeOption
              key={scopeId}
              scopeId={scopeId}
              best={timedBests[scopeId]}
              isSelected={scopeId === selectedScopeId}
              onPress={() => setSelectedScopeId(scopeId)}
            />
          ))}
        </Column>
      </ScrollContent>
      <Divider />
      <ActionBar>
        <AppText variant="label" color="textMuted" align="center">
          {getScopeName(t, selectedScopeId)}
        </AppText>
        <Button
          title={t('common:start')}
          icon="play"
          onPress={() => navigation.navigate('Timed', { scopeId: selectedScopeId })}
        />
      </ActionBar>
    </Screen>
  );
}
