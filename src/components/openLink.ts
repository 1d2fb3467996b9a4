import { createPhoneUrl } from '../services/links';
import { openUrl } from '../services/openUrl';
import { showToast } from './feedback/feedbackStore';

/** A restored backup can carry any text in a link field. */
const ALLOWED_SCHEMES = /^(https?|tel|geo):/;

function reportOpenFailure(): void {
  showToast({ status: 'fail', message: 'No app on this device can open that.' });
}

export function openLink(url: string): void {
  // `canOpenURL` gives wrong answers on every platform, so the attempt itself is the check.
  if (ALLOWED_SCHEMES.test(url)) openUrl(url).catch(reportOpenFailure);
  else reportOpenFailure();
}

export function dialNumber(phone: string): void {
  openLink(createPhoneUrl(phone));
}
