import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLanguage } from '@/i18n';
import { useServices } from '@/services';
import { spacing, useTheme } from '@/theme';

import { useRegisterOverlay } from './openOverlays';
import { ToastOutlet } from './Toast';
import { Touchable } from './Touchable';

interface OverlayProps {
  isVisible: boolean;
  /** Names the dialog for screen readers. */
  label: string;
  position: 'center' | 'flex-end';
  onClose(): void;
  children: ReactNode;
}

/** A modal layer with a backdrop. A Modal is a new native root, so it re-applies the direction. */
export function Overlay({
  isVisible,
  label,
  position,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const { DirectionRoot } = useServices();
  const { direction } = useLanguage();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useRegisterOverlay(isVisible);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={isVisible}
      onRequestClose={onClose}
    >
      <DirectionRoot direction={direction}>
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onClose}
          style={{
            flex: 1,
            justifyContent: position,
            paddingTop: insets.top + spacing.xxl,
            backgroundColor: colors.backdrop,
          }}
        >
          <Touchable
            role="none"
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
        {isVisible && <ToastOutlet />}
      </DirectionRoot>
    </Modal>
  );
}
