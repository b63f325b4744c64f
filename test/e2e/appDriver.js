import { readFile } from 'node:fs/promises';

/** Drives the preview by role and name. Screens behind the open one are in the DOM, but hidden. */
export function createAppDriver(page) {
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });
  const getField = (name) => getByRole('textbox', name).or(getByRole('searchbox', name));
  const pressControl = (role, name) => getByRole(role, name).click();
  const pressButton = (name) => pressControl('button', name);

  async function selectMenuItem(rowName, itemName) {
    await pressButton(`Options for ${rowName}`);
    await pressControl('menuitem', itemName);
  }

  /** `file` is a path or a Buffer. */
  async function pickFile(file) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressButton('Choose file'),
    ]);
    await chooser.setFiles(
      Buffer.isBuffer(file) ? { name: 'picked', mimeType: 'text/plain', buffer: file } : file,
    );
  }

  /** Downloads every file in the open composer or share sheet, and closes it. */
  async function downloadFiles() {
    const links = getByRole('link', /^Download/);
    await links.first().waitFor();
    const files = [];
    for (const link of await links.all()) {
      const [download] = await Promise.all([page.waitForEvent('download'), link.click()]);
      const path = await download.path();
      files.push({ name: download.suggestedFilename(), path, text: await readFile(path, 'utf8') });
    }
    await pressButton('Close');
    return files;
  }

  return {
    page,
    getByRole,
    getField,
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    pressControl,
    pressButton,
    openTab: (name) => pressControl('tab', name),
    typeText: (name, text) => getField(name).fill(text),
    selectMenuItem,
    pickFile,
    downloadFiles,
  };
}
