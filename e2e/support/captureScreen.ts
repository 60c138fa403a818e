// Saves a screenshot and checks the screen's labels and contrast.

import { AxeBuilder } from '@axe-core/playwright'
import { expect, test, type Page } from '@playwright/test'
import path from 'node:path'

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots')

/** The rules that also hold on a phone. The others concern the structure of a web page. */
const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
]

/** Resolves once fonts have loaded and two consecutive frames have had the same DOM. */
function waitUntilSettled(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await document.fonts.ready
    let previousHtml
    while (previousHtml !== document.body.innerHTML) {
      previousHtml = document.body.innerHTML
      await new Promise(requestAnimationFrame)
      await new Promise(requestAnimationFrame)
    }
  })
}

/** Writes `screenshots/<project>/<name>.png`. A violation fails the test without stopping it. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await waitUntilSettled(page)
  const filePath = path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`)
  await page.screenshot({ path: filePath, animations: 'disabled' })

  // Legacy mode analyzes in the page itself, which is faster and enough without iframes.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(AXE_RULES)
    .analyze()
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`),
  )
  expect.soft(descriptions, `accessibility violations on ${name}`).toEqual([])
}
