import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useCurrentVerseKey } from '@/features/audio';
import { getSurah } from '@/quran';

import { SurahFooter } from './SurahFooter';
import { SurahHeading } from './SurahHeading';
import { useFollowPlayback } from './useFollowPlayback';
import { VerseRow } from './VerseRow';

// The heading is item 0, so the index of each verse is its ayah.
const HEADING_INDEX = 0;
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 15, minimumViewTime: 200 };

/** The first verse is shown under the heading, which holds the basmala. */
const getScrollIndex = (ayah: number): number => (ayah === 1 ? HEADING_INDEX : ayah);

interface VerseListProps {
  surahNumber: number;
  /** Where the list opens. It renders nothing above that verse first. */
  initialAyah: number;
  onTopAyahChange(ayah: number): void;
}

export function VerseList({ surahNumber, initialAyah, ...props }: VerseListProps): ReactElement {
  const listRef = useRef<FlashListRef<number>>(null);
  const isMotionReduced = useReducedMotion();
  const currentVerseKey = useCurrentVerseKey();
  // Near the end of a surah the requested verse cannot reach the top, so it is pointed out.
  const requestedKey = initialAyah > 1 ? `${surahNumber}:${initialAyah}` : undefined;
  const isRecited = currentVerseKey?.startsWith(`${surahNumber}:`);
  const highlightedKey = isRecited ? currentVerseKey : requestedKey;
  const indexes = useMemo(
    () => Array.from({ length: getSurah(surahNumber).verseCount + 1 }, (_, index) => index),
    [surahNumber],
  );
  const handleDrag = useFollowPlayback(surahNumber, (ayah) => {
    void listRef.current?.scrollToIndex({
      index: getScrollIndex(ayah),
      animated: !isMotionReduced,
    });
  });

  function renderItem({ item: index }: { item: number }): ReactElement {
    if (index === HEADING_INDEX) return <SurahHeading surahNumber={surahNumber} />;
    const verseKey = `${surahNumber}:${index}`;
    return <VerseRow verseKey={verseKey} isHighlighted={verseKey === highlightedKey} />;
  }

  return (
    <FlashList
      ref={listRef}
      data={indexes}
      keyExtractor={String}
      getItemType={(index) => (index === HEADING_INDEX ? 'heading' : 'verse')}
      renderItem={renderItem}
      initialScrollIndex={getScrollIndex(initialAyah)}
      ListFooterComponent={<SurahFooter surahNumber={surahNumber} />}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={({ viewableItems: [topItem] }) => {
        if (topItem) props.onTopAyahChange(Math.max(1, topItem.item));
      }}
      onScrollBeginDrag={handleDrag}
      testID="verse-list"
    />
  );
}
