import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  Screen,
  SearchField,
} from '../../../components';
import { selectHasSupportDraft, useAppSelector } from '../../../store';
import { FaqItem } from '../components/FaqItem';
import { searchFaq } from '../lib/searchFaq';

const MAX_OPENED_MATCH_COUNT = 2;

export function HelpScreen(): ReactElement {
  const { t } = useTranslation(['help', 'faq']);
  const router = useRouter();
  const hasDraft = useAppSelector(selectHasSupportDraft);
  const [query, setQuery] = useState('');
  const sections = searchFaq(t('faq:sections', { returnObjects: true }), query);
  const matchCount = sections.flatMap(({ entries }) => entries).length;

  return (
    <Screen
      leading="menu"
      title={t('title')}
      footer={
        <Button
          icon="chatbubble-ellipses-outline"
          label={t(hasDraft ? 'continueDraft' : 'contact')}
          onPress={() => {
            router.push('/support');
          }}
        />
      }
    >
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('search')}
      />
      {sections.map(({ title, entries }) => (
        <Card key={title} variant="list" label={title}>
          {entries.map((entry) => (
            <FaqItem
              key={entry.question}
              entry={entry}
              isOpenByDefault={matchCount <= MAX_OPENED_MATCH_COUNT}
            />
          ))}
        </Card>
      ))}
      {matchCount === 0 && (
        <EmptyState
          icon="search"
          title={t('noMatch.title')}
          message={t('noMatch.message')}
        />
      )}
    </Screen>
  );
}
