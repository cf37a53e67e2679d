import { fireEvent, screen } from '@testing-library/react-native';
import {
  flushPromises,
  openTab,
  openVillage,
  pressButton,
  renderApp,
  returnToApp,
  toggleSwitch,
  typeText,
} from '../../../test/renderApp';
import { dumpDatabase } from '../../../test/sqlJsConnection';
import { readStoredRecords } from '../../../test/testDevice';
import { createExportText, DAY_MS, HOUR_MS, NOW } from '../../../test/villages';
import { GAME_IDS } from '../../domain/catalog/gameIds';
import { getLevel } from '../../domain/village/structures';

function createKingExport(level, options = {}) {
  return createExportText({ heroes: [{ data: GAME_IDS.barbarianKing, lvl: level }], ...options });
}

const NEWER_EXPORT = createKingExport(41, {
  buildings: [{ data: GAME_IDS.mortar, lvl: 0, timer: 7200 }],
});

function renderImportedApp(otherVillages = {}) {
  return renderApp({
    villages: { Northwatch: createKingExport(40, { exportedAt: NOW - HOUR_MS }), ...otherVillages },
  });
}

async function pasteFromHeader(device, text) {
  device.clipboard.setValue(text);
  await pressButton('Paste export');
}

async function openImportScreen() {
  await openVillage('Northwatch');
  await pressButton('Import');
}

async function readKingLevel(device) {
  return getLevel((await readStoredRecords(device))[0].state, GAME_IDS.barbarianKing);
}

describe('import preview', () => {
  it('check 3: the preview lists the changed levels and added timers', async () => {
    await renderImportedApp();
    await openImportScreen();

    await typeText('Export text', NEWER_EXPORT);
    await pressButton('Review import');

    expect(screen.getByLabelText('Barbarian King from 40 to 41')).toBeOnTheScreen();
    expect(screen.getByText('Mortar build')).toBeOnTheScreen();
  });

  it('check 3: applying updates the levels and importUpdatedAt', async () => {
    const device = await renderImportedApp();
    await pasteFromHeader(device, NEWER_EXPORT);

    await pressButton('Apply import');

    expect(await readKingLevel(device)).toBe(41);
    expect((await readStoredRecords(device))[0].village.importUpdatedAt).toBe(NOW);
  });

  it('undoes an import from its snackbar', async () => {
    const device = await renderImportedApp();
    await pasteFromHeader(device, NEWER_EXPORT);
    await pressButton('Apply import');

    await pressButton('Undo');

    expect(await readKingLevel(device)).toBe(40);
  });

  it('imports once on a double tap', async () => {
    const device = await renderImportedApp();
    await pasteFromHeader(device, NEWER_EXPORT);
    const button = screen.getByRole('button', { name: 'Apply import' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushPromises();

    expect((await dumpDatabase(device.connection)).snapshots).toHaveLength(2);
  });

  it('asks before applying an older export', async () => {
    const device = await renderImportedApp();
    await pasteFromHeader(device, createKingExport(39, { exportedAt: NOW - DAY_MS }));

    await pressButton('Apply import');

    expect(screen.getByText('Apply an older export?')).toBeOnTheScreen();
    expect(await readKingLevel(device)).toBe(40);
  });

  it('lists unknown ids on request', async () => {
    const device = await renderImportedApp();
    await pasteFromHeader(device, createKingExport(40, { units: [{ data: 4000999, lvl: 1 }] }));

    await pressButton('Details');

    expect(screen.getByText(/1 item is new to us.*4000999/s)).toBeOnTheScreen();
  });

  it('prompts a guest at the limit instead of adding a pasted village', async () => {
    const device = await renderImportedApp({ Second: createExportText({ tag: '#2PP' }) });
    await pasteFromHeader(device, createExportText({ tag: '#8QQ' }));

    await pressButton('Add village');

    expect(screen.getByText('Sign in for more villages')).toBeOnTheScreen();
  });
});

describe('ImportScreen', () => {
  it('check 4: an export of another village shows an error and changes nothing', async () => {
    const device = await renderImportedApp({ Second: createExportText({ tag: '#2PP' }) });
    const expectedTables = await dumpDatabase(device.connection);
    await openImportScreen();
    device.clipboard.setValue(createKingExport(60, { tag: '#2PP' }));

    await pressButton('Paste from clipboard');

    expect(screen.getByText(/belongs to another village/)).toBeOnTheScreen();
    expect(await dumpDatabase(device.connection)).toEqual(expectedTables);
  });

  it('suggests a file for a paste that was cut off', async () => {
    await pasteFromHeader(await renderImportedApp(), NEWER_EXPORT.slice(0, 80));

    expect(screen.getByText(/cut off.*choose that file/)).toBeOnTheScreen();
  });

  it.each([
    [
      'previews a picked file',
      { sizeBytes: 200, readText: async () => NEWER_EXPORT },
      /Tag matches/,
    ],
    ['refuses a large file without reading it', { sizeBytes: 2_000_000 }, /over 1 MB/],
    [
      'reports a file that cannot be read',
      { sizeBytes: 200, readText: () => Promise.reject(new Error('EACCES')) },
      /could not read that/,
    ],
  ])('%s', async (_name, file, expectedText) => {
    const device = await renderImportedApp();
    device.services.pickFile.mockResolvedValue(file);
    await openImportScreen();

    await pressButton('Choose a file');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Import on open', () => {
  it('does not read the clipboard by default', async () => {
    const device = await renderImportedApp();

    await returnToApp(device);

    expect(device.services.readClipboard).not.toHaveBeenCalled();
  });

  it.each([
    ['a newer export', NEWER_EXPORT, 1],
    ['the last imported export', createKingExport(40, { exportedAt: NOW - HOUR_MS }), 0],
    ['an unknown village', createExportText({ tag: '#8QQ' }), 0],
  ])('handles %s on the clipboard', async (_name, text, expectedPreviewCount) => {
    const device = await renderImportedApp();
    await openTab('More');
    await toggleSwitch('Import on open', true);
    device.clipboard.setValue(text);

    await returnToApp(device);

    expect(screen.queryAllByRole('heading', { name: 'Review import' })).toHaveLength(
      expectedPreviewCount,
    );
  });
});
