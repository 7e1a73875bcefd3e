import { useTranslation } from 'react-i18next';

import Icon from './Icon';
import Row from './Row';

const STAR_NUMBERS = [1, 2, 3];

export default function Stars({ count, size = 18 }) {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('starsOutOf', { earned: count, maximum: STAR_NUMBERS.length })} $gap="xxs">
      {STAR_NUMBERS.map((starNumber) => (
        <Icon
          key={starNumber}
          name={starNumber <= count ? 'star' : 'star-outline'}
          color={starNumber <= count ? 'star' : 'textMuted'}
          size={size}
        />
      ))}
    </Row>
  );
}
