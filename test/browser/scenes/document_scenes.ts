import { chooseFiles, INVOICE_PHOTO, openPetWithDocuments } from '../support/document_steps'

function createDocumentScene(petName, title) {
  return async (app) => {
    await openPetWithDocuments(app, petName)
    await app.pressButton(title)
  }
}

function createSearchScene(query, expectedText) {
  return async (app) => {
    await openPetWithDocuments(app, 'Moss')
    await app.page.getByRole('searchbox', { name: 'Search titles' }).fill(query)
    await app.waitForText(expectedText)
  }
}

async function openAddForm(app) {
  await app.openPet('Biscuit', 'Docs')
  await app.pressButton('Add document')
}

const openBloodPanel = createDocumentScene('Moss', 'Blood panel')

export const SCENES = {
  docs: (app) => openPetWithDocuments(app, 'Biscuit'),
  docs_empty: (app) => app.openPet('Clover', 'Docs'),
  docs_search: createSearchScene('thyroid', 'hyperthyroidism'),
  docs_no_matches: createSearchScene('fracture', 'No matching documents'),
  docs_locked: async (app) => {
    await app.openPet('Biscuit', 'Docs')
    await app.runDevAction('Let Plus lapse')
    await app.waitForText('Unlock with Plus')
  },
  docs_after_downgrade: async (app) => {
    await openPetWithDocuments(app, 'Biscuit')
    await app.runDevAction('Let Plus lapse')
    await app.waitForText('still yours')
  },
  document_photos: openBloodPanel,
  document_pdf_after_downgrade: async (app) => {
    await createDocumentScene('Biscuit', 'Northfield policy')(app)
    await app.runDevAction('Let Plus lapse')
    await app.page.getByAltText('PDF page 1').waitFor()
  },
  document_not_downloaded: createDocumentScene('Moss', 'Adoption papers'),
  document_edit_form: async (app) => {
    await openBloodPanel(app)
    await app.pressButton('Edit')
  },
  document_add_form: openAddForm,
  document_add_form_photos: async (app) => {
    await openAddForm(app)
    await chooseFiles(app, 'Choose photos', [INVOICE_PHOTO, INVOICE_PHOTO])
    await app.getButton('View page 2').waitFor()
  },
  document_add_form_damaged_pdf: async (app) => {
    await openAddForm(app)
    const file = {
      name: 'policy.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from('Not found'),
    }
    await chooseFiles(app, 'Choose a file', file)
    await app.waitForText('That PDF is damaged')
  },
  certificate_attached: async (app) => {
    await openPetWithDocuments(app, 'Moss', 'Vaccines')
    await app.pressButton('Certificate attached')
    await app.scrollToText('Vaccine certificate')
  },
  certificate_sources: async (app) => {
    await openPetWithDocuments(app, 'Moss', 'Vaccines')
    await app.pressButton('Add vaccine')
    await app.pressButton('Attach certificate')
  },
}
