import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '@/components';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { ExchangeView } from './ExchangeView';
import type { Exchange } from '../exchanges';

const PAGE_SIZE = 6;

/**
 * Scrolls once for each question, to put it at the top. Its answer then grows into the space
 * below, so the text never moves under the reader.
 */
export function ExchangeList({ exchanges }: { exchanges: Exchange[] }): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const revealedQuestionId = useRef<string>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [firstIndex, setFirstIndex] = useState(Math.max(exchanges.length - PAGE_SIZE, 0));
  const latestId = exchanges.at(-1)?.question.id ?? null;

  function revealLatest({ nativeEvent }: LayoutChangeEvent): void {
    if (revealedQuestionId.current === latestId) return;
    const animated = !isMotionReduced && revealedQuestionId.current !== null;
    revealedQuestionId.current = latestId;
    scrollView.current?.scrollTo({ y: nativeEvent.layout.y, animated });
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ minIndexForVisible: firstIndex > 0 ? 1 : 0 }}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      testID="exchange-list"
    >
      {firstIndex > 0 && (
        <Button
          isCompact
          variant="plain"
          icon="chevron-up"
          label={t('chat.showEarlier')}
          onPress={() => setFirstIndex(Math.max(firstIndex - PAGE_SIZE, 0))}
          testID="show-earlier"
        />
      )}
      {viewportHeight > 0 &&
        exchanges.slice(firstIndex).map((exchange) => {
          const isLatest = exchange.question.id === latestId;
          return (
            <View
              key={exchange.question.id}
              onLayout={isLatest ? revealLatest : undefined}
              style={[styles.exchange, isLatest && { minHeight: viewportHeight }]}
            >
              <ExchangeView exchange={exchange} isLatest={isLatest} />
            </View>
          );
        })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  exchange: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.lg },
});
