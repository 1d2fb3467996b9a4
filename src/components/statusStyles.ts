import type { Status } from '../model/finding';
import type { IconName } from './Icon';
import type { TextTone } from './Text';

interface StatusStyle {
  label: string;
  icon: IconName;
  tone: TextTone;
  fillClass: string;
}

export const STATUS_STYLES: Record<Status, StatusStyle> = {
  neutral: { label: 'Note', icon: 'ellipse-outline', tone: 'body', fillClass: 'bg-edge' },
  pass: { label: 'Pass', icon: 'checkmark-circle', tone: 'pass', fillClass: 'bg-pass-fill' },
  info: { label: 'Info', icon: 'information-circle', tone: 'info', fillClass: 'bg-info-fill' },
  verify: { label: 'Verify', icon: 'help-circle', tone: 'warn', fillClass: 'bg-warn-fill' },
  warn: { label: 'Warning', icon: 'warning', tone: 'warn', fillClass: 'bg-warn-fill' },
  fail: { label: 'Fail', icon: 'alert-circle', tone: 'fail', fillClass: 'bg-fail-fill' },
};
