import type { ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';
import type { OverlayProps } from './overlayProps';

/** Tablets rotate, and a Modal supports only portrait by default. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

/** A transparent full-screen window. Android's back button and the Escape key call `onClose`. */
export function Overlay({ label, onClose, ...props }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onRequestClose={onClose}
      {...props}
    />
  );
}
