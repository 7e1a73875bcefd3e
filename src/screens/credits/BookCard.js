import { useTranslation } from 'react-i18next';

import { AppText, Column, IconCircle, ListCard, ListRow } from '../../components/ui';
import credits from '../../content/credits.json';
import formatDate from '../../locales/formatDate';
import LinkRow from './LinkRow';

export default function BookCard({ book }) {
  const { t, i18n } = useTranslation('profile');
  const revisionDate = formatDate(book.revision.date, 'PP', i18n.language);

  return (
    <ListCard>
      <ListRow style={{ alignItems: 'flex-start' }}>
        <IconCircle icon="book-outline" size={40} />
        <Column $fill $gap="xxs">
          <AppText variant="heading">{book.title}</AppText>
          <AppText variant="detail">{book.authors.join(', ')}</AppText>
          <AppText variant="detail" color="textMuted">
            {`${credits.publisher}. ${t(`credits.uses.${book.use}`)}`}
          </AppText>
        </Column>
      </ListRow>
      <LinkRow
        title={t('credits.revision', { id: book.revision.id })}
        detail={`${revisionDate} · ${credits.bookLicense.name}`}
        url={book.revision.url}
      />
      <LinkRow title={t('credits.bookPage')} url={book.url} />
    </ListCard>
  );
}
