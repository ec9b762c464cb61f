import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, Column, Icon, Row, Tag, Touchable } from '@/components';
import { useLanguage, type Language } from '@/i18n';
import { inferLanguage } from '@/lib/inferLanguage';
import type { LocalDate } from '@/lib/localDate';
import { createStyles, MIN_TARGET_SIZE, radius } from '@/theme';

import { buildEntryId } from './entry';
import { buildExcerpt } from './excerpt';
import { useLatestText } from './useLatestText';
import { useOpenEntry } from './useOpenEntry';

interface JournalPromptCardProps {
  date: LocalDate;
  promptText: string;
  verseKey: string;
  /** The language of `promptText`, when it may differ from the interface's. */
  language?: Language;
}

export function JournalPromptCard(props: JournalPromptCardProps): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const styles = useStyles();
  const openEntry = useOpenEntry();
  const { date, promptText, verseKey, language = code } = props;
  const entryId = buildEntryId(date, 'daily');
  const { content, isDraft } = useLatestText(entryId);

  return (
    <Touchable
      role="button"
      accessibilityHint={t('journal.openHint')}
      onPress={() => openEntry(entryId, { promptText, verseKey, language })}
      testID="open-journal"
    >
      <Card>
        <Row gap="lg">
          <Column fill>
            <AppText variant="bodyStrong" language={language}>
              {promptText}
            </AppText>
          </Column>
          <View style={styles.badge}>
            <Icon name="edit-3" size={18} color="onAccent" />
          </View>
        </Row>
        {content && (
          <Column gap="sm">
            <AppText
              variant="small"
              color="secondaryText"
              language={inferLanguage(content.body, content.language)}
              numberOfLines={2}
            >
              {buildExcerpt(content.body)}
            </AppText>
            <Row>
              <Tag
                icon={isDraft ? 'edit-2' : 'check'}
                background={isDraft ? 'highlight' : 'band'}
                label={t(isDraft ? 'journal.draft' : 'journal.saved')}
              />
            </Row>
          </Column>
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
