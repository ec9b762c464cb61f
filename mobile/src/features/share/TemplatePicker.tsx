import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Row, Touchable } from '@/components';
import { createStyles, playSelectionHaptic, SCREEN_MARGIN } from '@/theme';

import { TEMPLATES } from './templates';
import { TemplateBackground } from './templates/TemplateBackground';

const MAX_OPTION_SIZE = 64;
const RING_WIDTH = 2;
const RING_GAP = 2;

interface TemplatePickerProps {
  selectedIndex: number;
  onSelect(index: number): void;
}

export function TemplatePicker({ selectedIndex, onSelect }: TemplatePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowWidth = useWindowDimensions().width - SCREEN_MARGIN * 2;
  const optionSize = Math.min(MAX_OPTION_SIZE, Math.floor(rowWidth / TEMPLATES.length));
  const size = optionSize - (RING_WIDTH + RING_GAP) * 2;

  function selectTemplate(index: number): void {
    playSelectionHaptic();
    onSelect(index);
  }

  return (
    <Row gap="none" justify="center" role="radiogroup" aria-label={t('share.background')}>
      {TEMPLATES.map((template, index) => (
        <Touchable
          key={template.id}
          role="radio"
          aria-label={t(`share.templates.${template.id}`)}
          aria-checked={index === selectedIndex}
          onPress={() => selectTemplate(index)}
          style={[styles.option, index === selectedIndex && styles.selected]}
          testID={`template-${template.id}`}
        >
          <View aria-hidden style={[styles.swatch, { width: size, height: size }]}>
            <TemplateBackground template={template} aspect="1:1" width={size} />
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    padding: RING_GAP,
    borderRadius: 14,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
  swatch: { borderRadius: 10, overflow: 'hidden' },
}));
