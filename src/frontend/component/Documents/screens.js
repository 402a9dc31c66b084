import DocumentEditor from './DocumentEditor.jsx'
import DocumentForm from './DocumentForm.jsx'
import Documents from './Documents.jsx'

export const documentScreens = [
  { name: 'Documents', path: 'documents', getComponent: () => Documents },
  { name: 'DocumentForm', path: 'documents/new', getComponent: () => DocumentForm },
  { name: 'DocumentEditor', path: 'documents/:draftId', getComponent: () => DocumentEditor }
]
