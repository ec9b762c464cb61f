import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, BrandMark, Row } from '@/components';
import { attachPauseSigns } from '@/features/verse';
import { getTranslator, type Language } from '@/i18n';

import { getTemplate } from '../templates';
import { CANVAS_WIDTH, GEOMETRIES, getScaledHeight, TEXT_WIDTH } from './geometry';
import { ImageCaption } from './ImageCaption';
import type { ShareDraft } from './planImages';
import { ShrinkToFit } from './ShrinkToFit';
import { getBlockGap, getBlockStyle, type TextBlock } from './textMetrics';
import { TemplateBackground } from '../templates/TemplateBackground';

export interface ImageContent {
  draft: ShareDraft;
  language: Language;
  /** The result of `planImages`. */
  images: TextBlock[][];
  imageIndex: number;
}

interface VerseImageProps extends ImageContent {
  /** In points. The layout is the same at every width. */
  width: number;
  onReady?: () => void;
}

export function VerseImage(props: VerseImageProps): ReactElement {
  const { draft, language, images, imageIndex, width } = props;
  const template = getTemplate(draft.template);
  const { height, textTop, textHeight } = GEOMETRIES[draft.aspect];
  const blocks = images[imageIndex] ?? [];
  const canvasStyle = { height, paddingTop: textTop, transform: [{ scale: width / CANVAS_WIDTH }] };

  return (
    <View
      aria-hidden
      style={[styles.frame, { width, height: getScaledHeight(draft.aspect, width) }]}
    >
      <TemplateBackground template={template} aspect={draft.aspect} width={width} />
      <View style={[styles.canvas, canvasStyle]}>
        <ShrinkToFit width={TEXT_WIDTH} height={textHeight} onFit={props.onReady}>
          {blocks.map((block) => (
            <View key={block.language ?? 'quran'} style={{ paddingBottom: getBlockGap(block) }}>
              <AppText
                language={block.language ?? 'ar'}
                align="center"
                allowFontScaling={false}
                style={[getBlockStyle(block), { color: template.textColor }]}
              >
                {attachPauseSigns(block.text)}
              </AppText>
            </View>
          ))}
          <ImageCaption
            verseKey={draft.verseKey}
            language={language}
            template={template}
            hasTranslation={blocks.some((block) => block.language)}
            imageNumber={imageIndex + 1}
            imageCount={images.length}
          />
        </ShrinkToFit>
        <Row gap="xs" style={styles.mark}>
          <BrandMark size={17} color={template.secondaryColor} />
          <AppText
            variant="label"
            language={language}
            allowFontScaling={false}
            style={{ color: template.secondaryColor }}
          >
            {getTranslator(language)('common.appName')}
          </AppText>
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  canvas: { width: CANVAS_WIDTH, alignItems: 'center' },
  mark: { height: 32 },
});
