import { useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { useServices } from '@/services';

import { EXPORT_WIDTH_PIXELS, getScaledHeight } from './image/geometry';
import { VerseImage, type ImageContent } from './image/VerseImage';

function buildFileName({ draft, images, imageIndex }: ImageContent): string {
  const suffix = images.length > 1 ? `-${imageIndex + 1}` : '';
  return `manhal-${draft.verseKey.replace(':', '-')}${suffix}.png`;
}

interface ImageRenderer {
  /** Returns the URI of the image's file. Takes one call at a time. */
  renderImage(content: ImageContent): Promise<string>;
  /** Must be mounted behind an opaque view. */
  exportView: ReactElement | null;
}

/** Captures a copy of the image at its full size, since the preview is smaller than the file. */
export function useImageRenderer(): ImageRenderer {
  const { viewCapture } = useServices();
  const viewRef = useRef<View>(null);
  const [job, setJob] = useState<{ content: ImageContent; onReady(): void } | null>(null);

  async function renderImage(content: ImageContent): Promise<string> {
    try {
      await new Promise<void>((onReady) => setJob({ content, onReady }));
      // The native views receive the fitted layout one frame after React has committed it.
      await new Promise(requestAnimationFrame);
      if (!viewRef.current) throw new Error('The composer closed before the image was captured.');
      return await viewCapture.captureView(viewRef.current, {
        fileName: buildFileName(content),
        width: EXPORT_WIDTH_PIXELS,
        height: getScaledHeight(content.draft.aspect, EXPORT_WIDTH_PIXELS),
      });
    } finally {
      setJob(null);
    }
  }

  const exportView = job && (
    <View style={styles.clip}>
      <View ref={viewRef} collapsable={false} style={styles.image}>
        <VerseImage
          key={job.content.imageIndex}
          width={EXPORT_WIDTH_PIXELS / PixelRatio.get()}
          onReady={job.onReady}
          {...job.content}
        />
      </View>
    </View>
  );

  return { renderImage, exportView };
}

const styles = StyleSheet.create({
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  image: { position: 'absolute' },
});
