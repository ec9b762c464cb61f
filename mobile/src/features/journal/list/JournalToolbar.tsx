import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, Row, TextField } from '@/components';
import { spacing } from '@/theme';

interface JournalToolbarProps {
  query: string;
  onChangeQuery(query: string): void;
  onCreateEntry(): void;
}

export function JournalToolbar(props: JournalToolbarProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <Column style={{ marginEnd: -spacing.md }}>
      <IconButton
        icon="x"
        variant="plain"
        label={t('journal.clearSearch')}
        onPress={() => props.onChangeQuery('')}
      />
    </Column>
  );

  return (
    <Row>
      <Column fill>
        <TextField
          icon="search"
          label={t('journal.search')}
          placeholder={t('journal.search')}
          value={props.query}
          onChangeText={props.onChangeQuery}
          accessory={props.query !== '' && clearButton}
          autoCorrect={false}
          returnKeyType="search"
          testID="journal-search"
        />
      </Column>
      <IconButton
        icon="plus"
        variant="primary"
        label={t('journal.newEntry')}
        onPress={props.onCreateEntry}
        testID="new-entry"
      />
    </Row>
  );
}
