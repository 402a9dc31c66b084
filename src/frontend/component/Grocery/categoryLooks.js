import { msg } from '@lingui/core/macro'
import {
  mdiBabyBottleOutline, mdiBagPersonalOutline, mdiBottleTonicOutline, mdiBroom, mdiFoodDrumstickOutline,
  mdiToothbrushPaste
} from '@mdi/js'

export const CATEGORY_ICONS = {
  food: mdiFoodDrumstickOutline,
  pantry: mdiBottleTonicOutline,
  household: mdiBroom,
  personal_care: mdiToothbrushPaste,
  baby_kids: mdiBabyBottleOutline,
  baon: mdiBagPersonalOutline
}

export const CATEGORY_NAMES = {
  food: msg`Food`,
  pantry: msg`Pantry`,
  household: msg`Household`,
  personal_care: msg`Personal care`,
  baby_kids: msg`Baby and kids`,
  baon: msg`Baon`
}
