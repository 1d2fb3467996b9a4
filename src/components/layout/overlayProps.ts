import type { PropsWithChildren } from 'react';

export interface OverlayProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
  onShow?: () => void;
}
