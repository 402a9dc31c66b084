/** In the order that a list shows them, as a list sent as text names them. */
export const CATEGORY_LABELS = {
  food: 'Food',
  pantry: 'Pantry',
  household: 'Household',
  personal_care: 'Personal care',
  baby_kids: 'Baby and kids',
  baon: 'Baon'
}

export const CATEGORIES = Object.keys(CATEGORY_LABELS)
