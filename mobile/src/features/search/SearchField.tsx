import { useIsFetching } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, TextField } from '@/components';
import { countCharacters } from '@/lib/countCharacters';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { MAX_QUERY_LENGTH } from './searchResult';
import type { QueryInput } from './useQueryInput';

interface SearchFieldProps {
  input: QueryInput;
  /** Called when the user submits the text or leaves the field. */
  onFinish(): void;
}

export function SearchField({ input, onFinish }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const isSearching = useIsFetching({ queryKey: ['search', input.query] }) > 0;
  const isTooLong = countCharacters(input.text) > MAX_QUERY_LENGTH;

  return (
    <View style={styles.field}>
      <TextField
        icon="search"
        label={t('search.fieldLabel')}
        placeholder={t('search.placeholder')}
        value={input.text}
        onChangeText={input.changeText}
        onSubmitEditing={() => input.submitText(input.text)}
        onBlur={onFinish}
        characterLimit={isTooLong ? MAX_QUERY_LENGTH : undefined}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={1.3}
        accessory={
          input.text !== '' && (
            <View style={styles.clear}>
              <IconButton
                icon="x"
                variant="plain"
                label={t('search.clear')}
                isLoading={isSearching}
                onPress={() => input.submitText('')}
                testID="clear-search"
              />
            </View>
          )
        }
        testID="search-field"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, paddingBottom: spacing.md },
  clear: { marginEnd: -spacing.md },
});
