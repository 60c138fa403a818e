// Finds and presses the controls that many tests share.

import type { Locator, Page } from '@playwright/test'

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true })
}

export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return getButton(scope, name).click()
}

/** Both taps are dispatched before the screen can react to the first. */
export function pressButtonTwice(scope: Page | Locator, name: string): Promise<void> {
  return getButton(scope, name).evaluate((button: HTMLElement) => {
    button.click()
    button.click()
  })
}

export function selectOption(scope: Page | Locator, name: string): Promise<void> {
  return scope.getByRole('radio', { name }).click()
}

/** A row's name is its title followed by its other texts. */
export function pressRow(scope: Page | Locator, title: string): Promise<void> {
  return scope.getByRole('button', { name: title }).first().click()
}

export function fillField(scope: Page | Locator, label: string, text: string): Promise<void> {
  return scope.getByRole('textbox', { name: label, exact: true }).fill(text)
}

/** A labelled figure, such as a statistic or a total. */
export function getFigure(page: Page, label: string, value: string): Locator {
  return page.getByRole('group', { name: `${label} ${value}`, exact: true })
}
