import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListGroup, Screen, ScreenHeader, SegmentedControl, ToggleRow } from '@/components';
import { useReadingPreferences, VerseNotFoundScreen } from '@/features/verse';
import { useLanguage } from '@/i18n';
import { formatReference, getEdition, isVerseKey, type VerseKey } from '@/quran';

import { ExportActions } from './ExportActions';
import { planImages, type ShareDraft } from './image/planImages';
import { ImagePreview } from './ImagePreview';
import { TemplatePicker } from './TemplatePicker';
import { useImageRenderer } from './useImageRenderer';

function Composer({ verseKey }: { verseKey: VerseKey }): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const language = useReadingPreferences().translationLanguage;
  const { isTafsir } = getEdition(language);
  const { renderImage, exportView } = useImageRenderer();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [draft, setDraft] = useState<ShareDraft>({
    verseKey,
    template: 0,
    aspect: '1:1',
    // Readers of Arabic share the verse alone: its tafsir is several times as long.
    showTranslation: !isTafsir,
  });
  const images = useMemo(() => planImages(draft, language), [draft, language]);
  const content = {
    draft,
    language,
    images,
    imageIndex: Math.min(selectedIndex, images.length - 1),
  };

  function changeLayout(changes: Partial<ShareDraft>): void {
    setDraft({ ...draft, ...changes });
    setSelectedIndex(0);
  }

  return (
    <Column gap="none" fill>
      {exportView}
      <Screen
        header={
          <ScreenHeader title={t('share.title')} subtitle={formatReference(verseKey, code)} />
        }
        footer={
          <ExportActions
            content={content}
            renderImage={renderImage}
            onSelectImage={setSelectedIndex}
          />
        }
        testID="share-screen"
      >
        <ImagePreview content={content} onSelectImage={setSelectedIndex} />
        <Column>
          <TemplatePicker
            selectedIndex={draft.template}
            onSelect={(template) => setDraft({ ...draft, template })}
          />
          <SegmentedControl
            label={t('share.format')}
            options={[
              { value: '1:1', label: t('share.square') },
              { value: '9:16', label: t('share.story') },
            ]}
            value={draft.aspect}
            onChange={(aspect) => changeLayout({ aspect })}
          />
          <ListGroup>
            <ToggleRow
              label={t(isTafsir ? 'share.tafsir' : 'share.translation')}
              isOn={draft.showTranslation}
              onChange={(showTranslation) => changeLayout({ showTranslation })}
              testID="toggle-translation"
            />
          </ListGroup>
        </Column>
      </Screen>
    </Column>
  );
}

export function ShareScreen(): ReactElement {
  const { verseKey } = useLocalSearchParams<{ verseKey: string }>();
  return isVerseKey(verseKey) ? (
    <Composer key={verseKey} verseKey={verseKey} />
  ) : (
    <VerseNotFoundScreen />
  );
}
