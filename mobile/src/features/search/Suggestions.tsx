import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Topic } from '@/api/generated';
import { Button, Chip, Column, ListGroup, ListRow, Row, Section } from '@/components';
import { useProfile } from '@/features/profile';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLanguage } from '@/i18n';
import { getTopicTexts } from '@/quran';
import { spacing } from '@/theme';

import { OfflineNotice } from './OfflineNotice';
import { useRecentSearches } from './recentSearches';
import { ResultList } from './ResultList';

const DEFAULT_TOPICS: Topic[] = ['patience', 'mercy', 'hope', 'gratitude', 'forgiveness'];
const EXAMPLES = [
  { name: 'question', icon: 'help-circle' },
  { name: 'feeling', icon: 'heart' },
  { name: 'story', icon: 'compass' },
  { name: 'reference', icon: 'book-open' },
] as const;

/** What the tab shows before anything is typed. */
export function Suggestions({ onSelect }: { onSelect(query: string): void }): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const { topics } = useProfile();
  const isOnline = useIsOnline();
  const { queries, clearQueries } = useRecentSearches();

  return (
    <ResultList>
      <Column gap="xxl" testID="search-suggestions">
        {!isOnline && <OfflineNotice />}
        <Section label={t(topics.length > 0 ? 'search.yourTopics' : 'search.topics')}>
          <Row wrap>
            {(topics.length > 0 ? topics : DEFAULT_TOPICS).map((topic) => {
              const { name } = getTopicTexts(topic, code);
              return (
                <Chip
                  key={topic}
                  label={name}
                  onPress={() => onSelect(name)}
                  testID={`search-topic-${topic}`}
                />
              );
            })}
          </Row>
        </Section>
        {queries.length > 0 && (
          <Section
            label={t('search.recent')}
            accessory={
              <Button
                isCompact
                variant="plain"
                label={t('search.clearRecent')}
                onPress={clearQueries}
                style={styles.clear}
                testID="clear-recent-searches"
              />
            }
          >
            <ListGroup>
              {queries.map((query) => (
                <ListRow
                  key={query}
                  icon="clock"
                  label={query}
                  onPress={() => onSelect(query)}
                  testID="recent-search"
                />
              ))}
            </ListGroup>
          </Section>
        )}
        <Section label={t('search.tryQuestion')}>
          <ListGroup>
            {EXAMPLES.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                label={t(`search.examples.${name}`)}
                onPress={() => onSelect(t(`search.examples.${name}`))}
                testID={`search-example-${name}`}
              />
            ))}
          </ListGroup>
        </Section>
      </Column>
    </ResultList>
  );
}

const styles = StyleSheet.create({
  // Aligns the label, not its larger touch target, with the margin and the section's label.
  clear: { marginEnd: -spacing.lg, marginVertical: -spacing.md },
});
