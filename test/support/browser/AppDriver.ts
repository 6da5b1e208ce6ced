import { expect, type Locator, type Page } from '@playwright/test';

import { getMediaFilePath, type MediaFileName } from './mediaFiles';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

export interface Point {
  x: number;
  y: number;
}

/** Finds and operates the controls that all screens share. A string must match a whole name. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getControl(role: Role, name?: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name): Locator {
    return this.getControl('button', name);
  }

  /** Ignores the screens that are mounted under the current one. */
  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  pressButton(name: Name): Promise<void> {
    return this.getButton(name).tap();
  }

  /** Presses a button that opens a system picker, and picks `fileName` in it. */
  async pickFile(buttonName: Name, fileName: MediaFileName): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await fileChooser.setFiles(getMediaFilePath(fileName));
  }

  /** Fills the open dialog's text field and presses Save. */
  async submitText(text: string): Promise<void> {
    await this.getControl('textbox').fill(text);
    await this.pressButton('Save');
  }

  confirmDeletion(): Promise<void> {
    return this.getControl('dialog', /^Delete/)
      .getByRole('button', { name: 'Delete' })
      .tap();
  }

  /** Presses a button that closes every open sheet and dialog, and waits until they are gone. */
  async closeModal(buttonName: Name = 'Close sheet'): Promise<void> {
    await this.pressButton(buttonName);
    await expect(this.page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  }

  /** Converts fractions of an element to page coordinates, once the element has stopped moving. */
  async getPagePoints(locator: Locator, fractions: readonly Point[]): Promise<Point[]> {
    await locator.scrollIntoViewIfNeeded();
    const bounds = await locator.boundingBox();
    if (bounds === null) throw new Error(`${locator} is not visible`);
    return fractions.map(({ x, y }) => ({
      x: bounds.x + x * bounds.width,
      y: bounds.y + y * bounds.height,
    }));
  }

  /** Reveals a row's Rename and Delete buttons. */
  async swipeRow(row: Locator): Promise<void> {
    // Waits until no closing modal covers the row.
    await row.hover();
    const [start, end] = await this.getPagePoints(row, [
      { x: 0.8, y: 0.5 },
      { x: 0.1, y: 0.5 },
    ]);
    const { mouse } = this.page;
    await mouse.move(start.x, start.y);
    await mouse.down();
    await mouse.move(end.x, end.y, { steps: 5 });
    await mouse.up();
  }
}
