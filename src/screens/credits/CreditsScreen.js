import { useTranslation } from 'react-i18next';

import { AppText, Column, Heading, ListCard, ListRow, Screen, ScreenHeader, ScrollContent } from '../../components/ui';
import credits from '../../content/credits.json';
import BookCard from './BookCard';
import LinkRow from './LinkRow';

const STATEMENT_IDS = ['adapted', 'original', 'license'];

export default function CreditsScreen() {
  const { t } = useTranslation('profile');
  return (
    <Screen>
      <ScreenHeader title={t('credits.title')} />
      <ScrollContent>
        <ListCard>
          {STATEMENT_IDS.map((id) => (
            <ListRow key={id}>
              <Column $fill $gap="xs">
                <Heading>{t(`credits.${id}.title`)}</Heading>
                <AppText variant="detail" color="textMuted">
                  {t(`credits.${id}.text`)}
                </AppText>
              </Column>
            </ListRow>
          ))}
          <LinkRow title={t('credits.readLicense', credits.bookLicense)} url={credits.bookLicense.url} />
        </ListCard>
        <Heading>{t('credits.books')}</Heading>
        {credits.books.map((book) => (
          <BookCard key={book.title} book={book} />
        ))}
        <Heading>{t('credits.software')}</Heading>
        <ListCard>
          {credits.software.map(({ name, copyright, license, url }) => (
            <LinkRow key={name} title={name} detail={[copyright, license].filter(Boolean).join('\n')} url={url} />
          ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
