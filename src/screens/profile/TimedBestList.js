import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Icon, ListCard, ListRow, Row } from '../../components/ui';
import { getTopic, LEVELS } from '../../content';

export default function TimedBestList({ bests }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();

  return (
    <ListCard>
      {bests.map(({ scopeId, correct, answered }) => {
        const name = t(LEVELS.includes(scopeId) ? `common:levels.${scopeId}` : getTopic(scopeId).nameKey);
        const score = t('timedBests.score', { correct, answered });
        return (
          <ListRow
            key={scopeId}
            label={`${name}, ${score}`}
            onPress={() => navigation.navigate('TimedSetup', { scopeId })}
          >
            <Icon name="timer-outline" color="primary" />
            <Row $justify="space-between" $wrap $gap="xs" style={{ flex: 1 }}>
              <AppText>{name}</AppText>
              <AppText variant="label">{score}</AppText>
            </Row>
          </ListRow>
        );
      })}
    </ListCard>
  );
}
