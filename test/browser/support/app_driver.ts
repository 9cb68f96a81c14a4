import { expect } from '@playwright/test'

export const TODAY = '2027-01-09'

/** Drives the dev entry in a browser. Names match as case-insensitive substrings unless exact. */
export class AppDriver {
  constructor(page) {
    this.page = page
    this.sampleAction = 'Load sample household'
  }

  async launch() {
    await this.page.goto('/')
    await this.page.waitForFunction(() => globalThis.devController)
    await this.waitForText('Accept and continue')
  }

  async launchEmpty() {
    await this.launch()
    await this.pressButton('Accept and continue')
  }

  async launchWithSample(sampleAction = this.sampleAction) {
    await this.launch()
    await this.runDevAction(sampleAction)
    await expect(this.getButton('Biscuit')).toBeVisible()
  }

  /** Launches with the sample household, and opens a pet's detail screen. */
  async openPet(petName, tabName) {
    await this.launchWithSample()
    await this.pressButton(petName)
    if (tabName) await this.pressTab(tabName)
  }

  /** Launches with the sample household, and opens a row of Settings. */
  async openSetting(rowName) {
    await this.launchWithSample()
    await this.pressTab('Settings')
    await this.pressButton(rowName)
  }

  async addPet(name) {
    await this.pressButton('Add pet')
    await this.fillField('Name', name)
    await this.pressButton('Save pet')
  }

  runDevAction(label, text) {
    return this.page.evaluate((args) => globalThis.devController.runAction(...args), [label, text])
  }

  setDevSwitch(label, isOn = true) {
    return this.page.evaluate((args) => globalThis.devController.setSwitch(...args), [label, isOn])
  }

  getButton(name) {
    return this.page.getByRole('button', { name }).first()
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).first()
  }

  pressButton(name) {
    return this.getButton(name).click()
  }

  /** Presses a button in the open sheet or dialog. */
  pressDialogButton(name) {
    return this.page.getByRole('dialog').getByRole('button', { name }).first().click()
  }

  pressTab(name) {
    return this.page.getByRole('tab', { name }).click()
  }

  selectOption(name) {
    return this.page.getByRole('radio', { name }).first().click()
  }

  fillField(label, text) {
    return this.page.getByRole('textbox', { name: label, exact: true }).fill(text)
  }

  async pickDate(label, date) {
    await this.pressButton(`${label}:`)
    await this.page.getByLabel('Choose a date').fill(date)
    await this.pressButton('Set date')
  }

  waitForText(text) {
    return expect(this.getText(text)).toBeVisible()
  }

  async scrollToText(text) {
    await this.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }))
  }

  /** Hides the dev panel, and stops spinners, which would make every frame differ. */
  prepareForCapture() {
    return this.page.addStyleTag({
      content: `[data-testid="dev-panel"] { display: none }
        [role="progressbar"] * { animation: none !important }`,
    })
  }

  captureFrame() {
    return this.page.screenshot({ type: 'jpeg', scale: 'css', animations: 'disabled' })
  }

  /** Waits until two consecutive frames are identical, and returns that frame. */
  async waitUntilStable() {
    let frame
    await expect
      .poll(
        async () => {
          const previousFrame = frame
          frame = await this.captureFrame()
          return previousFrame?.equals(frame)
        },
        { intervals: [100] },
      )
      .toBe(true)
    return frame
  }

  /** Calls `inspect` again if the frame changed meanwhile: a fading toast has low contrast. */
  async inspectStableFrame(inspect, retryCount = 3) {
    const frame = await this.waitUntilStable()
    const result = await inspect()
    if (retryCount === 0 || frame.equals(await this.captureFrame())) return result
    return this.inspectStableFrame(inspect, retryCount - 1)
  }
}
