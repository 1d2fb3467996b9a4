import type { NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

// A stand-in for expo-notifications that reproduces the platform behaviour the scheduler handles.

const IOS_PENDING_LIMIT = 64;

type PendingRequest = NotificationRequestInput & { identifier: string };
type TapResponse = { notification: { request: PendingRequest } };

function createSystemState() {
  return {
    status: 'granted',
    promptAnswer: 'granted',
    hasChannel: false,
    requestCount: 0,
    pending: [] as PendingRequest[],
    lastResponse: null as TapResponse | null,
    tapListeners: new Set<(response: TapResponse) => void>(),
  };
}

export const system = createSystemState();

export function resetSystem() {
  Object.assign(system, createSystemState());
}

export function tapNotification(request: PendingRequest) {
  const response = { notification: { request } };
  system.lastResponse = response;
  system.tapListeners.forEach((listener) => listener(response));
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const setNotificationHandler = jest.fn();

export async function setNotificationChannelAsync() {
  system.hasChannel = true;
}

export async function getPermissionsAsync() {
  return { status: system.status, canAskAgain: system.status !== 'denied' };
}

export async function requestPermissionsAsync() {
  const showsPrompt =
    system.status === 'undetermined' && (Platform.OS === 'ios' || system.hasChannel);
  if (showsPrompt) system.status = system.promptAnswer;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request: NotificationRequestInput) {
  system.requestCount += 1;
  const identifier = `request-${system.requestCount}`;
  const isDropped = Platform.OS === 'ios' && system.pending.length >= IOS_PENDING_LIMIT;
  if (!isDropped) system.pending = [...system.pending, { ...request, identifier }];
  return identifier;
}

export async function cancelScheduledNotificationAsync(notificationId: string) {
  system.pending = system.pending.filter(({ identifier }) => identifier !== notificationId);
}

export async function getAllScheduledNotificationsAsync() {
  return system.pending;
}

export function getLastNotificationResponse() {
  return system.lastResponse;
}

export function clearLastNotificationResponse() {
  system.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener: (response: TapResponse) => void) {
  system.tapListeners.add(listener);
  return { remove: () => system.tapListeners.delete(listener) };
}
