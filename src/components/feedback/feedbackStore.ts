import { AccessibilityInfo, Keyboard } from 'react-native';
import { create } from 'zustand';
import type { Status } from '../../model/finding';
import type { Action } from '../Button';
import type { IconName } from '../Icon';

export interface Toast {
  message: string;
  status?: Status;
  /** For example "Undo". */
  action?: Action;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

export interface PendingConfirmation extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

interface FeedbackState {
  toast?: Toast;
  confirmation?: PendingConfirmation;
  /** Mounted hosts, innermost last. Only the last one renders. */
  hostIds: string[];
}

export const useFeedbackStore = create<FeedbackState>(() => ({ hostIds: [] }));

export function showToast(toast: Toast): void {
  AccessibilityInfo.announceForAccessibility(toast.message);
  useFeedbackStore.setState({ toast });
}

export function dismissToast(): void {
  useFeedbackStore.setState({ toast: undefined });
}

export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useFeedbackStore.getState().confirmation?.onAnswer(false);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const onAnswer = (isConfirmed: boolean): void => {
      useFeedbackStore.setState({ confirmation: undefined });
      resolve(isConfirmed);
    };
    useFeedbackStore.setState({ confirmation: { ...confirmation, onAnswer } });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
