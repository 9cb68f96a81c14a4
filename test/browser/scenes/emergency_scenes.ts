export const SCENES = {
  emergency: async (app) => {
    await app.openPet('Moss')
    await app.pressButton('SOS')
  },
  emergency_choose_pet: async (app) => {
    await app.launchWithSample()
    await app.pressButton('SOS')
  },
  emergency_several_vets: async (app) => {
    await app.openSetting('Vets')
    await app.pressButton('Dr. Okafor')
    await app.page.getByRole('switch', { name: 'Emergency vet' }).click()
    await app.pressButton('Save vet')
    await app.waitForText('Saved')
    await app.page.reload()
    await app.pressButton('SOS')
  },
  emergency_no_vet: async (app) => {
    await app.launchEmpty()
    await app.pressButton('SOS')
  },
}
