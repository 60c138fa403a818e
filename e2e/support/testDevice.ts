// One device running the app: a page in its own browser context, and the controls of its stand-ins.

import { expect, type Locator, type Page } from '@playwright/test'
import type { TFunction } from 'i18next'
import type { StandInRecord, StandInSettings } from '../../dev/standIns/types'

/** The first load may wait for the bundler. */
const START_TIMEOUT_MS = 120_000

type RecordOfType<Type> = Extract<StandInRecord, { type: Type }>

export class TestDevice {
  constructor(
    readonly page: Page,
    private readonly t: TFunction,
  ) {}

  /** Loads the app, or restarts it with its storage and settings intact. Works while offline. */
  async restart(): Promise<void> {
    await this.page.goto('/', { timeout: START_TIMEOUT_MS })
    await expect(this.page.getByRole('button').first()).toBeVisible({ timeout: START_TIMEOUT_MS })
  }

  /** Starts on Sign-in. An unknown `email` becomes a new user. */
  async signIn(email: string): Promise<void> {
    await this.page.getByRole('button', { name: this.t('auth.signIn.action') }).click()
    await this.chooseAccount(email)
  }

  async chooseAccount(email: string): Promise<void> {
    await this.page.getByRole('textbox', { name: 'Another e-mail' }).fill(email)
    await this.page.getByRole('button', { name: 'Use this e-mail' }).click()
  }

  /** Waits until the current screen's sync chip shows that nothing is left to send or download. */
  async waitUntilSynced(): Promise<void> {
    const chip = this.page.getByRole('button', { name: this.t('sync.state.synced'), exact: true })
    await expect(chip).toBeVisible({ timeout: START_TIMEOUT_MS })
  }

  async updateSettings(changes: Partial<StandInSettings>): Promise<void> {
    await this.page.evaluate((values) => window.standIns.updateSettings(values), changes)
  }

  goOffline(): Promise<void> {
    return this.updateSettings({ isOffline: true })
  }

  goOnline(): Promise<void> {
    return this.updateSettings({ isOffline: false })
  }

  /** Resolves once the open scanner has reported `code`, which it repeats until `removeCode`. */
  async holdCode(code: string): Promise<void> {
    await expect(this.page.getByTestId('camera')).toBeVisible()
    await this.page.evaluate((value) => window.standIns.holdCode(value), code)
    // A scanner that closes on its first code takes the camera with it.
    const idleCamera = this.page.getByTestId('camera').filter({ hasNotText: code })
    await expect(idleCamera).toHaveCount(0)
  }

  async removeCode(): Promise<void> {
    await this.page.evaluate(() => window.standIns.holdCode(null))
    await expect(this.page.getByTestId('camera-code')).toHaveCount(0)
  }

  async scanCode(code: string): Promise<void> {
    await this.holdCode(code)
    await this.removeCode()
  }

  /** Picks `date`, written `YYYY-MM-DD`, in the open date picker. */
  async pickDate(date: string): Promise<void> {
    const firstDay = this.page.getByTestId(/^date-\d{4}-\d{2}-01$/)
    const targetId = `date-${date.slice(0, 7)}-01`
    for (;;) {
      const shownId = (await firstDay.getAttribute('data-testid')) ?? ''
      if (shownId === targetId) break
      const name = shownId > targetId ? 'Previous month' : 'Next month'
      await this.page.getByRole('button', { name }).click()
      await expect(firstDay).not.toHaveAttribute('data-testid', shownId)
    }
    await this.page.getByTestId(`date-${date}`).click()
  }

  /** Presses `button`, which opens the document picker, and picks a file. */
  async pickFile(button: Locator, name: string, bytes: Uint8Array | string): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()])
    await chooser.setFiles({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })
  }

  /** Returns the requests of `type` since the app started, oldest first. */
  async listRecords<Type extends StandInRecord['type']>(type: Type): Promise<RecordOfType<Type>[]> {
    const records = await this.page.evaluate(() => window.standIns.listRecords())
    return records.filter((record): record is RecordOfType<Type> => record.type === type)
  }

  /** Waits for a request of `type` and returns the latest. */
  async waitForRecord<Type extends StandInRecord['type']>(type: Type): Promise<RecordOfType<Type>> {
    await expect.poll(() => this.listRecords(type)).not.toHaveLength(0)
    return (await this.listRecords(type)).at(-1) as RecordOfType<Type>
  }

  /** A PDF's bytes are the HTML that the app asked to have rendered. */
  async readFile(fileName: string): Promise<Buffer> {
    const base64 = await this.page.evaluate(
      (name) => window.standIns.readFileAsBase64(name),
      fileName,
    )
    return Buffer.from(base64, 'base64')
  }

  /** The panel holds the printer's switches and its paper. */
  async openDevPanel(): Promise<void> {
    await this.updateSettings({ isPanelHidden: false })
    await this.page.getByRole('button', { name: 'Dev panel' }).click()
  }

  async closeDevPanel(): Promise<void> {
    const panel = this.page.getByRole('dialog', { name: 'Dev panel' })
    await panel.getByRole('button', { name: 'Close' }).click()
    await this.updateSettings({ isPanelHidden: true })
  }
}
