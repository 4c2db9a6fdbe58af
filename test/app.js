// Drives the whole app, through the real navigator and store, as a user would.
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';
import { App } from '../App';
import { keepPhotos } from '../src/redux/device/photos/keepPhotos';
import { phoneDatabase } from '../src/redux/device/storage/phoneDatabase';
import { openJournal } from '../src/redux/store';
import { freezeRecords, memoryDatabase } from './database';
import { startingWith } from './names';
import { entriesOf, shown } from './records';

/** Lets promises, effects and saves run. */
export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function launch(database = memoryDatabase()) {
  const journal = openJournal(phoneDatabase(database));
  freezeRecords(journal.store);
  keepPhotos(journal.store);
  const view = render(<App journal={journal} />);
  await settle();
  return {
    database,
    store: journal.store,
    journal: () => shown(journal.store.getState().journal),
    /** With its deleted records, and with levels as they were last read. */
    storedJournal: () => journal.store.getState().journal,
    /** Kills the app, with no chance to save, and starts it on what is stored. */
    async restart() {
      const next = memoryDatabase(database.entries());
      view.unmount();
      return launch(next);
    },
  };
}

export const launchWith = (records) => launch(memoryDatabase(entriesOf(records)));

/** What a finger can reach: a dialog if one is open, else the screen. */
function front() {
  const dialog = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return dialog ? within(dialog) : screen;
}

export const control = (name, role = 'button') =>
  front().getAllByRole(role, { name: startingWith(name) })[0];

export const isOffered = (name, role = 'button') =>
  front().queryAllByRole(role, { name: startingWith(name) }).length > 0;

export const input = (name) =>
  front()
    .getAllByLabelText(startingWith(name))
    .find((element) => element.type === 'TextInput');

export async function tap(name, role) {
  fireEvent.press(control(name, role));
  await settle();
}

export const tab = (name) => tap(name, 'tab');

export async function type(name, text) {
  fireEvent.changeText(input(name), text);
  await settle();
}

export async function fill(fields) {
  for (const [name, text] of Object.entries(fields)) await type(name, text);
}

export async function pickDate(name, date) {
  await tap(name);
  const nativeEvent = { timestamp: date.getTime() };
  fireEvent(screen.getByTestId('date-picker'), 'change', { nativeEvent });
  await settle();
}

/** Those who listen for Android's Back button, which asks the latest first. */
let backListeners = [];

/** Presses Android's Back button. Resolves to false if it would leave the app. */
export async function pressBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  let handled = true;
  act(() => {
    if (modal) modal.props.onRequestClose();
    else handled = backListeners.some((listener) => listener());
  });
  await settle();
  return handled;
}

export const shows = (text) => screen.queryAllByText(text, { exact: false }).length > 0;

export const pours = () => screen.queryAllByTestId('pour-name').map((text) => text.props.children);

export const TODAY = '2026-03-14';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 2, 14, 20, 30) });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners = [listener, ...backListeners];
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
});
afterEach(() => jest.restoreAllMocks());
