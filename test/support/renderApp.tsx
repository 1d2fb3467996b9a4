import { timeoutManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { createMemoryStorage, type MemoryStorage } from '../../dev/memoryStorage';
import { createStorageEntries, type SeedData } from '../../dev/samples/storageEntries';
import { App } from '../../src/App';
import { useFeedbackStore } from '../../src/components/feedback/feedbackStore';
import { toDeviceDate } from '../../src/model/dates';
import { SECTION_TITLES, type Section } from '../../src/model/section';
import { tripSchema, type Trip } from '../../src/model/trip';
import type { Services } from '../../src/services/services';
import { matchLabelStart } from './labels';
import { TEST_TODAY } from './planContext';

configure({ asyncUtilTimeout: 15_000 });

// react-query's cache timers would otherwise keep the Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

interface RenderOptions extends SeedData {
  today?: string;
  storage?: MemoryStorage;
  services?: Partial<Services>;
}

/** Renders the whole app on in-memory storage and waits for the Trips screen. */
export async function renderApp({ today = TEST_TODAY, services, ...options }: RenderOptions = {}) {
  const storage = options.storage ?? createMemoryStorage(createStorageEntries(options));
  const clock = { now: () => toDeviceDate(today).getTime() };
  useFeedbackStore.setState({ toast: undefined, confirmation: undefined });
  render(<App services={{ clock, storage, ...services }} />);
  await screen.findByLabelText('New trip');

  /** Throws when the app stored a trip that it could not read back. */
  function readStoredTrips(): Trip[] {
    return [...storage.entries]
      .filter(([key]) => key.startsWith('runup:trip:'))
      .map(([, text]) => tripSchema.validateSync(JSON.parse(text).data, { strict: true }));
  }
  return { storage, readStoredTrips };
}

/** Screen bodies mount, and checkboxes save, up to this many timer turns after a press. */
const DEFERRED_FRAME_COUNT = 2;

async function waitForDeferredFrames() {
  for (let count = 0; count < DEFERRED_FRAME_COUNT; count += 1) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
  }
}

/** Presses the last control that has the label, which is the one in the topmost sheet. */
export async function pressControl(label: string | RegExp) {
  const controls = await screen.findAllByLabelText(label);
  await act(async () => void fireEvent.press(controls.at(-1)));
  await waitForDeferredFrames();
}

/** Renders the app with `trip` saved and navigates to one of its sections. */
export async function renderSection(section: Section, trip: Trip, options: RenderOptions = {}) {
  const app = await renderApp({ ...options, trips: [trip, ...(options.trips ?? [])] });
  await pressControl(matchLabelStart(trip.name));
  await pressControl(matchLabelStart(SECTION_TITLES[section]));
  return app;
}
