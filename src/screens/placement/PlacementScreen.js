import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import LeaveConfirmation from '../../components/exercise/LeaveConfirmation';
import SessionHeader from '../../components/exercise/SessionHeader';
import { Heading, Pill, Row, Screen } from '../../components/ui';
import useDoubleTapGuard from '../../hooks/useDoubleTapGuard';
import { PLACEMENT_REQUESTS } from '../../progress';
import PlacementItem from './PlacementItem';
import PlacementResult from './PlacementResult';
import usePlacementTest from './usePlacementTest';

const TitleRow = styled(Row)`
  justify-content: space-between;
  padding: 0px ${({ theme }) => theme.spacing.lg}px;
`;

/** The placement test, and then its result. */
export default function PlacementScreen({ navigation }) {
  const { t } = useTranslation('placement');
  const { item, itemIndex, result, submitAnswer } = usePlacementTest();
  const guardTap = useDoubleTapGuard();
  const skipTest = () => navigation.goBack();

  function openMap() {
    navigation.popTo('Tabs', { screen: 'Map', params: { highlightedSubtopicId: result.recommendedSubtopicId } });
  }

  if (result) {
    return <PlacementResult result={result} onContinue={guardTap(openMap)} />;
  }

  return (
    <Screen>
      <SessionHeader
        itemIndex={itemIndex}
        itemCount={PLACEMENT_REQUESTS.length}
        closeLabel={t('common:close')}
        onClose={skipTest}
      />
      <TitleRow>
        <Heading variant="label" color="textMuted">
          {t('common:modes.placement')}
        </Heading>
        <Pill icon="play-skip-forward" label={t('skip.action')} onPress={skipTest} />
      </TitleRow>
      <PlacementItem key={itemIndex} item={item} itemIndex={itemIndex} onSubmit={guardTap(submitAnswer)} />
      <LeaveConfirmation
        isEnabled
        icon="play-skip-forward"
        tone="primary"
        title={t('skip.title')}
        message={t('skip.message')}
        confirmLabel={t('skip.confirm')}
      />
    </Screen>
  );
}
