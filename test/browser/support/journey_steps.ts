/** Waits until the form has closed, which it does only after the write. */
export async function saveForm(app, saveLabel) {
  await app.pressButton(saveLabel)
  await app.getButton(saveLabel).waitFor({ state: 'hidden' })
}

async function savePet(app, name, species) {
  await app.fillField('Name', name)
  await app.selectOption(species)
  await app.pressButton('Save pet')
}

/** Starts on the Pets list, and ends on the new pet's Timeline. */
export async function addPet(app, name, species) {
  await app.pressButton('Add pet')
  await savePet(app, name, species)
}

/** Starts from a fresh install, buys Plus for the second pet, and ends on the Pets list. */
export async function addThreePets(app) {
  await app.launchEmpty()
  await addPet(app, 'Biscuit', 'Dog')
  await app.pressButton(/^Back$/)
  await app.pressButton('Add pet')
  await app.pressButton('Get Plus')
  await savePet(app, 'Moss', 'Cat')
  await app.pressButton(/^Back$/)
  await addPet(app, 'Clover', 'Rabbit')
  await app.pressButton(/^Back$/)
}

/** Starts and ends on a pet's Timeline. */
export async function addVaccine(app, name, { givenOn, expiresOn }) {
  await app.pressButton('Add record')
  await app.pressDialogButton('Vaccine')
  await app.selectOption(name)
  if (givenOn) await app.pickDate('Given', givenOn)
  await app.pickDate('Expires', expiresOn)
  await saveForm(app, 'Save vaccine')
}

export async function saveEmergencyVet(app) {
  await app.fillField('Vet or hospital name', 'Harbor Animal Hospital')
  await app.fillField('Phone', '202 555 0143')
  await app.pressButton('Save vet')
}
